export { WeeklyHoursScreen as default } from '@/components/availability/WeeklyHoursScreen';
