export { PracticeExportScreen as default } from '@/components/dataExport/PracticeExportScreen';
