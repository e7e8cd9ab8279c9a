export { ExtraHoursEditor as default } from '@/components/availability/ExtraHoursEditor';
