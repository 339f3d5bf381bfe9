export { PreSessionScreen as default } from '@/screens/record/pre-session/pre-session-screen';
