export { ReportsScreen as default } from '@/screens/reports/list/reports-screen';
