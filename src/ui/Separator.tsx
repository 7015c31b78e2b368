import type { ReactNode } from 'react';
import { Box } from './Box';

/** The distance from the edge of a row to its text, by what precedes the text. */
const INSETS = { none: 0, text: 16, icon: 48, smallTile: 58, tile: 66 };

export type SeparatorInset = keyof typeof INSETS;

export function Separator({ inset = 'none' }: { inset?: SeparatorInset }): ReactNode {
  return <Box height={1} backgroundColor="separator" style={{ marginStart: INSETS[inset] }} />;
}
