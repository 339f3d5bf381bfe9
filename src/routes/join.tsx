export { JoinScreen as default } from '@/screens/setup/join-screen';
