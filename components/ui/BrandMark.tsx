import type { ReactElement } from 'react';
import { Image } from 'react-native';

import markImage from '@/assets/images/mark.png';

export function BrandMark({ size }: { size: number }): ReactElement {
  return <Image aria-hidden alt="" source={markImage} style={{ width: size, height: size }} />;
}
