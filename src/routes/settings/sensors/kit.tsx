export { KitEditorScreen as default } from '@/screens/sensors/kit-editor-screen';
