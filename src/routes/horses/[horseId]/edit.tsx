export { EditHorseScreen as default } from '@/screens/horses/editor/horse-editor-screen';
