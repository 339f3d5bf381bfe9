export { InviteScreen as default } from '@/screens/team/invite-screen';
