export { FingerprintScreen as default } from '@/screens/settings/FingerprintScreen';
