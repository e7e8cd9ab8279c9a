export { ServiceListScreen as default } from '@/components/services/ServiceListScreen';
