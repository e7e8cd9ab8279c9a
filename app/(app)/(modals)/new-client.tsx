import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ClientFormScreen } from '@/components/clients/ClientFormScreen';

export default function NewClientRoute(): ReactElement {
  const { searchText } = useLocalSearchParams<{ searchText?: string }>();
  return <ClientFormScreen searchText={searchText} />;
}
