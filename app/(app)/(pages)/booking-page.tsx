export { BookingPageScreen as default } from '@/components/bookingPage/BookingPageScreen';
