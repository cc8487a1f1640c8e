export { EventScreen as default } from '@/screens/events/EventScreen';
