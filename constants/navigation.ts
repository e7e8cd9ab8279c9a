import { colors } from '@/constants/tokens';

/** Screens draw their own headers. */
export const STACK_SCREEN_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.background },
} as const;

/** The tab bar reaches up by this much over the screen, which shows in its rounded corners. */
export const TAB_BAR_OVERLAP = 20;

/** Headers and view switches stay on screen, so at a larger scale they would crowd out the content. */
export const MAX_HEADER_FONT_SCALE = 1.5;
