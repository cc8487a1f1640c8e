export { CourtScreen as default } from '@/screens/court/CourtScreen';
