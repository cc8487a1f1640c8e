export { CaptureScreen as default } from '@/screens/identity/CaptureScreen';
