export { PhoneScreen as default } from '@/screens/identity/PhoneScreen';
