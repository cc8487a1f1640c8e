export { NewRecoveryCodeScreen as default } from '@/screens/settings/NewRecoveryCodeScreen';
