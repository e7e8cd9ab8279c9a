export { LinkNameScreen as default } from '@/components/bookingPage/LinkNameScreen';
