export { SummaryScreen as default } from '@/screens/sessions/summary/summary-screen';
