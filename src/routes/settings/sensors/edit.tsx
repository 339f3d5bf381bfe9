export { SensorEditorScreen as default } from '@/screens/sensors/sensor-editor-screen';
