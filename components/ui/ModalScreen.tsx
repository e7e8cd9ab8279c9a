import type { ComponentProps, ReactElement } from 'react';

import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';

interface ModalScreenProps extends Omit<ComponentProps<typeof Screen>, 'header'> {
  title: string;
}

export function ModalScreen({ title, ...screenProps }: ModalScreenProps): ReactElement {
  return <Screen header={<PageHeader title={title} dismissal="close" />} {...screenProps} />;
}
