export { EditSessionScreen as default } from '@/screens/sessions/edit-session-screen';
