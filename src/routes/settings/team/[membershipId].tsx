export { MemberScreen as default } from '@/screens/team/member-screen';
