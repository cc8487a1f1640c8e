export { ContractScreen as default } from '@/screens/contract/ContractScreen';
