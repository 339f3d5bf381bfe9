import { LiveBoardScreen } from '@/screens/live/live-board-screen';

export default LiveBoardScreen;
