import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';

interface IconTileProps {
  icon: IconName;
  isDestructive?: boolean;
}

export function IconTile({ icon, isDestructive = false }: IconTileProps): ReactElement {
  return (
    <View
      className={`h-[38px] w-[38px] items-center justify-center rounded-tile ${isDestructive ? 'bg-danger-subtle' : 'bg-primary-subtle'}`}
    >
      <Icon name={icon} color={isDestructive ? 'danger' : 'primary-strong'} />
    </View>
  );
}
