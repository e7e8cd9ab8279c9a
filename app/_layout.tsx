import { Slot } from 'expo-router';
import type { ReactElement } from 'react';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

/** The booking site ships this layout too, so the app's providers live in its entries. */
export default function RootLayout(): ReactElement {
  return <Slot />;
}
