export { UnknownLinkPage as default } from '@/components/booking/UnknownLinkPage';
