export { TimeOffEditor as default } from '@/components/availability/TimeOffEditor';
