import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { shadows } from '@/constants/tokens';

export function Card({ className = '', ...viewProps }: Omit<ViewProps, 'style'>): ReactElement {
  return (
    <View
      className={`overflow-hidden rounded-card bg-surface ${className}`}
      style={{ boxShadow: shadows.card }}
      {...viewProps}
    />
  );
}
