import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { SourceSerif4_400Regular } from '@expo-google-fonts/source-serif-4/400Regular';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';

import { IconSet } from './iconSet';

export const MAX_FONT_SCALE = 2;

export async function loadFonts(): Promise<void> {
  await loadAsync({
    Fraunces_600SemiBold,
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    SourceSerif4_400Regular,
    ...IconSet.font,
  });
}

/** Each weight is its own family, so no style sets fontWeight. */
export const TEXT_VARIANTS = {
  display: { fontFamily: 'Fraunces_600SemiBold', fontSize: 40, lineHeight: 48 },
  largeTitle: { fontFamily: 'Fraunces_600SemiBold', fontSize: 32, lineHeight: 38 },
  title: { fontFamily: 'Fraunces_600SemiBold', fontSize: 22, lineHeight: 28 },
  headline: { fontFamily: 'Fraunces_600SemiBold', fontSize: 17, lineHeight: 22 },
  reading: { fontFamily: 'SourceSerif4_400Regular', fontSize: 17, lineHeight: 26 },
  // Fraunces has no glyphs for eighths or sixteenths, so large lengths are set in Inter.
  measurement: { fontFamily: 'Inter_600SemiBold', fontSize: 28, lineHeight: 34 },
  subtitle: { fontFamily: 'Inter_600SemiBold', fontSize: 17, lineHeight: 22 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 20 },
  footnote: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  footnoteStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
