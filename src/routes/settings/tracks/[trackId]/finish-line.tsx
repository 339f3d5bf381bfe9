export { FinishLineScreen as default } from '@/screens/tracks/finish-line-screen';
