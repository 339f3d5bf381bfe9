export { TrimSessionScreen as default } from '@/screens/sessions/trim-session-screen';
