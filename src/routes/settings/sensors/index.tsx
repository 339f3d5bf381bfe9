export { SensorsScreen as default } from '@/screens/sensors/sensors-screen';
