export { StableScreen as default } from '@/screens/settings/stable-screen';
