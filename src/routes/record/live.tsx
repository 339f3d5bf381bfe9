export { SessionScreen as default } from '@/screens/record/session-screen';
