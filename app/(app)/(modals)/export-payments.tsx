export { PaymentsExportScreen as default } from '@/components/dataExport/PaymentsExportScreen';
