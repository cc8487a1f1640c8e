export { LookUpScreen as default } from '@/screens/proof/LookUpScreen';
