export { ReportBuilderScreen as default } from '@/screens/reports/builder/builder-screen';
