import type { FontFamily } from './fonts';

interface TextVariantStyle {
  fontFamily: FontFamily;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

export type TextVariant =
  | 'amountEntry'
  | 'balance'
  | 'title'
  | 'key'
  | 'subtitle'
  | 'headline'
  | 'body'
  | 'bodyStrong'
  | 'paragraph'
  | 'day'
  | 'mark'
  | 'label'
  | 'note'
  | 'detail'
  | 'detailStrong'
  | 'tabLabel';

/** Text that is already large, or that sits in a fixed grid, has a lower maxScale than reading text. */
export function createTextVariants(fontScale: number): Record<TextVariant, TextVariantStyle> {
  function createStyle(
    fontFamily: FontFamily,
    {
      size,
      lineHeight,
      letterSpacing = 0,
      maxScale = 2,
    }: { size: number; lineHeight: number; letterSpacing?: number; maxScale?: number },
  ): TextVariantStyle {
    const scale = Math.min(fontScale, maxScale);
    return { fontFamily, fontSize: size * scale, lineHeight: Math.round(lineHeight * scale), letterSpacing };
  }

  return {
    amountEntry: createStyle('Inter_600SemiBold', { size: 52, lineHeight: 60, letterSpacing: -1.5, maxScale: 1 }),
    balance: createStyle('Inter_600SemiBold', { size: 40, lineHeight: 46, letterSpacing: -1.2, maxScale: 1.25 }),
    title: createStyle('Inter_700Bold', { size: 28, lineHeight: 34, letterSpacing: -0.6, maxScale: 1.3 }),
    key: createStyle('Inter_500Medium', { size: 24, lineHeight: 30, maxScale: 1.3 }),
    subtitle: createStyle('Inter_700Bold', { size: 22, lineHeight: 28, letterSpacing: -0.4, maxScale: 1.6 }),
    headline: createStyle('Inter_600SemiBold', { size: 17, lineHeight: 22, letterSpacing: -0.2, maxScale: 1.6 }),
    body: createStyle('Inter_500Medium', { size: 16, lineHeight: 22, letterSpacing: -0.2 }),
    bodyStrong: createStyle('Inter_600SemiBold', { size: 16, lineHeight: 22, letterSpacing: -0.2 }),
    paragraph: createStyle('Inter_400Regular', { size: 16, lineHeight: 23, letterSpacing: -0.1 }),
    day: createStyle('Inter_500Medium', { size: 16, lineHeight: 22, letterSpacing: -0.2, maxScale: 1.35 }),
    mark: createStyle('Inter_700Bold', { size: 13, lineHeight: 16, maxScale: 1.3 }),
    label: createStyle('Inter_600SemiBold', { size: 14, lineHeight: 20, letterSpacing: -0.1, maxScale: 1.6 }),
    note: createStyle('Inter_500Medium', { size: 14, lineHeight: 20, letterSpacing: -0.1, maxScale: 1.6 }),
    detail: createStyle('Inter_500Medium', { size: 13, lineHeight: 18 }),
    detailStrong: createStyle('Inter_600SemiBold', { size: 13, lineHeight: 18 }),
    tabLabel: createStyle('Inter_600SemiBold', { size: 11, lineHeight: 14, maxScale: 1.2 }),
  };
}
