export { LogWorkScreen as default } from '@/screens/horses/log-work/log-work-screen';
