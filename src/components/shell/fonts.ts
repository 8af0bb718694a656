import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

import { fontFamilies } from '@/theme';

const FILES = {
  [fontFamilies.figure]: BarlowCondensed_600SemiBold,
  [fontFamilies.text]: Manrope_500Medium,
  [fontFamilies.bold]: Manrope_700Bold,
  ...Ionicons.font,
};

/** A browser redraws text when its font arrives. iOS does not, so there the app waits for them. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FILES);
  return loaded || error !== null || Platform.OS === 'web';
}
