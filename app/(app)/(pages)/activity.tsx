export { ActivityScreen as default } from '@/components/agenda/ActivityScreen';
