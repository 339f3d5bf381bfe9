export { HorseDetailScreen as default } from '@/screens/horses/detail/horse-detail-screen';
