export { CalendarFeedScreen as default } from '@/components/practice/CalendarFeedScreen';
