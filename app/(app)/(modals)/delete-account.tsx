export { AccountDeletionScreen as default } from '@/components/settings/AccountDeletionScreen';
