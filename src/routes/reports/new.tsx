export { ReportBuilderScreen as default } from '@/screens/reports/builder/report-builder-screen';
