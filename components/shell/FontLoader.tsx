import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import poppinsBold from '@/assets/fonts/Poppins-Bold.ttf';
import poppinsMedium from '@/assets/fonts/Poppins-Medium.ttf';
import poppinsRegular from '@/assets/fonts/Poppins-Regular.ttf';
import poppinsSemiBold from '@/assets/fonts/Poppins-SemiBold.ttf';
import { fontFamilies } from '@/constants/tokens';

const FONT_SOURCES = {
  ...Feather.font,
  [fontFamilies['poppins-regular']]: poppinsRegular,
  [fontFamilies['poppins-medium']]: poppinsMedium,
  [fontFamilies['poppins-semibold']]: poppinsSemiBold,
  [fontFamilies['poppins-bold']]: poppinsBold,
};

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the fonts load. After a load error the system font is used. */
export function FontLoader({ children }: { children: ReactNode }): ReactNode {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  const isSettled = isLoaded || error !== null;

  useEffect(() => {
    if (isSettled) {
      SplashScreen.hide();
    }
  }, [isSettled]);

  return isSettled ? children : null;
}
