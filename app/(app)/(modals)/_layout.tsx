export { OverlayStack as default } from '@/components/shell/OverlayStack';
