import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

interface TextVariantDefinition {
  /** Inputs use it without `lineHeight`, which moves text off the vertical centre on iOS. */
  font: { fontFamily: string; fontSize: number };
  lineHeight: number;
  /** The largest system font scale that the variant's layouts can hold. */
  maxScale: number;
}

function defineVariant(
  fontFamily: keyof typeof FONT_ASSETS,
  fontSize: number,
  lineHeight: number,
  maxScale: number,
): TextVariantDefinition {
  return { font: { fontFamily, fontSize }, lineHeight, maxScale };
}

export const TEXT_VARIANTS = {
  amount: defineVariant('Inter_700Bold', 32, 40, 1.2),
  title: defineVariant('Inter_600SemiBold', 24, 30, 1.3),
  heading: defineVariant('Inter_600SemiBold', 17, 24, 1.6),
  body: defineVariant('Inter_400Regular', 16, 22, 2),
  bodyStrong: defineVariant('Inter_600SemiBold', 16, 22, 2),
  detail: defineVariant('Inter_400Regular', 14, 20, 2),
  detailStrong: defineVariant('Inter_600SemiBold', 14, 20, 2),
  caption: defineVariant('Inter_400Regular', 12, 16, 1.6),
  label: defineVariant('Inter_600SemiBold', 12, 16, 1.6),
  tab: defineVariant('Inter_600SemiBold', 10, 14, 1.1),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
