import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { fonts } from '../theme';

// A call from inside a component can come after the splash screen has hidden itself.
void SplashScreen.preventAutoHideAsync();

const FONT_SOURCES = {
  [fonts.regular]: Poppins_400Regular,
  [fonts.semiBold]: Poppins_600SemiBold,
  [fonts.bold]: Poppins_700Bold,
  ...Ionicons.font,
};

/**
 * Loads the bundled fonts behind the splash screen, and returns whether loading has finished.
 * After a failure, text uses the system font.
 */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  const isFinished = isLoaded || error !== null;

  useEffect(() => {
    if (isFinished) SplashScreen.hide();
  }, [isFinished]);

  return isFinished;
}
