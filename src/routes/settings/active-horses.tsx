export { ActiveHorsesScreen as default } from '@/screens/plans/active-horses-screen';
