export { HorsesScreen as default } from '@/screens/horses/list/horses-screen';
