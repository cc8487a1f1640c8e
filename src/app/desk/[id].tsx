export { CaseScreen as default } from '@/screens/desk/CaseScreen';
