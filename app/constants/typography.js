import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { Platform } from 'react-native';

export const FONT_ASSETS = {
  PlusJakartaSans_400Regular,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
};

// Phones substitute the system font for missing scripts. Browsers substitute a serif unless told otherwise.
const FALLBACK_FAMILIES = Platform.select({ web: ', system-ui, sans-serif', default: '' });

export const FONT_FAMILIES = {
  regular: `PlusJakartaSans_400Regular${FALLBACK_FAMILIES}`,
  medium: `PlusJakartaSans_500Medium${FALLBACK_FAMILIES}`,
  semibold: `PlusJakartaSans_600SemiBold${FALLBACK_FAMILIES}`,
  bold: `PlusJakartaSans_700Bold${FALLBACK_FAMILIES}`,
};

export const TEXT_VARIANTS = {
  detailTitle: { fontSize: 28, lineHeight: 36, fontFamily: FONT_FAMILIES.bold },
  tabTitle: { fontSize: 24, lineHeight: 32, fontFamily: FONT_FAMILIES.bold },
  price: { fontSize: 22, lineHeight: 28, fontFamily: FONT_FAMILIES.bold },
  title: { fontSize: 20, lineHeight: 26, fontFamily: FONT_FAMILIES.bold },
  cardTitle: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILIES.bold },
  body: { fontSize: 16, lineHeight: 23, fontFamily: FONT_FAMILIES.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  tiny: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.medium },
};
