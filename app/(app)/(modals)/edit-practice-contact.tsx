export { PracticeContactScreen as default } from '@/components/bookingPage/PracticeContactScreen';
