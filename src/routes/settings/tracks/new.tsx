export { NewTrackScreen as default } from '@/screens/tracks/track-editor-screen';
