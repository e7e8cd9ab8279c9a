/*
 * Everything that needs joi, react-hook-form or the phone library. It is one module because Expo
 * moves code that two chunks share into the first download.
 */
export { ContactForm } from '@/components/booking/ContactForm';
export { NewPasswordForm } from '@/components/booking/NewPasswordForm';
export { formatPhoneNumber } from '@/utils/phone';
