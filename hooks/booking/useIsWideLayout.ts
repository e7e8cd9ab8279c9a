import { useWindowDimensions } from 'react-native';

/** The server's placeholder (`templates/site_placeholder.html`) switches at the same width. */
const MIN_WIDE_LAYOUT_WIDTH = 1000;

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_LAYOUT_WIDTH;
}
