import { Platform } from 'react-native';
import { z } from 'zod';
import { THEME_IDS } from '../src/domain/settings';

const devOptionsSchema = z.object({
  /** Each data set has its own database file, which is filled on first use. */
  data: z.enum(['empty', 'sample', 'large', 'extreme']).default('empty'),
  today: z.iso.date().optional(),
  locale: z.string().optional(),
  currency: z.string().length(3).optional(),
  theme: z.enum(THEME_IDS).optional(),
  fontScale: z.coerce.number().positive().optional(),
  /** Comma-separated failure modes of the stand-ins, such as `database:full,drive:timeout`. */
  fail: z
    .string()
    .default('')
    .transform((text) => text.split(',')),
});

export type DevOptions = z.infer<typeof devOptionsSchema>;

/** Reads the page's query string in a browser, and EXPO_PUBLIC_DEV_OPTIONS on a phone. */
export function readDevOptions(): DevOptions {
  const queryString =
    Platform.OS === 'web' ? window.location.search : String(process.env.EXPO_PUBLIC_DEV_OPTIONS ?? '');
  return devOptionsSchema.parse(Object.fromEntries(new URLSearchParams(queryString)));
}
