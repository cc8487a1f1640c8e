export { CallScreen as default } from '@/screens/video/CallScreen';
