export { ArchivedClientsScreen as default } from '@/components/clients/ArchivedClientsScreen';
