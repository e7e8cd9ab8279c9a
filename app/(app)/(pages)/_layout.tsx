import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { STACK_SCREEN_OPTIONS } from '@/constants/navigation';

export default function PagesLayout(): ReactElement {
  return <Stack screenOptions={STACK_SCREEN_OPTIONS} />;
}
