export { UnpaidScreen as default } from '@/components/payments/UnpaidScreen';
