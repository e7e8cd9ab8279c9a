export { ServiceEditor as default } from '@/components/services/ServiceEditor';
