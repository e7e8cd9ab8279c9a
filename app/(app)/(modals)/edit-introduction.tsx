export { IntroductionScreen as default } from '@/components/bookingPage/IntroductionScreen';
