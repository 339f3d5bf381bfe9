export { EditTrackScreen as default } from '@/screens/tracks/track-editor-screen';
