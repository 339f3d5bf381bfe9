export { TracksScreen as default } from '@/screens/tracks/tracks-screen';
