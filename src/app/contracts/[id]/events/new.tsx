export { NewEventScreen as default } from '@/screens/events/NewEventScreen';
