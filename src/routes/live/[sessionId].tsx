import { LiveHorseScreen } from '@/screens/live/live-horse-screen';

export default LiveHorseScreen;
