import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import type { BlockMark } from '@/hooks/agenda/useBlockDetails';

const MARK_ICONS: Record<BlockMark, IconName> = {
  pending: 'upload-cloud',
  completed: 'check-circle',
  no_show: 'user-x',
  online: 'globe',
  series: 'repeat',
};

interface BlockMarksProps {
  marks: BlockMark[];
  color: string;
  size: number;
}

export function BlockMarks({ marks, color, size }: BlockMarksProps): ReactElement[] {
  return marks.map((mark) => (
    <Icon
      key={mark}
      name={MARK_ICONS[mark]}
      size={size}
      color={mark === 'no_show' ? 'danger' : { value: color }}
    />
  ));
}
