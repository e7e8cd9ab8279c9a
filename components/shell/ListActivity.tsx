import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * Pauses a FlashList while its screen is unfocused on the web. That screen has `display: none`, so
 * every row measures 0 points and FlashList would mount them all to fill its viewport.
 */
export function ListActivity({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  if (Platform.OS !== 'web') return children;
  return <Activity mode={isFocused ? 'visible' : 'hidden'}>{children}</Activity>;
}
