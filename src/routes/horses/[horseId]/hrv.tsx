export { HrvScreen as default } from '@/screens/readiness/capture/hrv-screen';
