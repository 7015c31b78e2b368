import { z } from 'zod';
import {
  CATEGORY_COLORS,
  CATEGORY_ICON_NAMES,
  CATEGORY_KINDS,
  hasDuplicateName,
  MAX_CATEGORY_NAME_LENGTH,
  type Category,
} from '../../domain/category';
import { normalizeName } from '../../domain/text';

/** Names must be unique among siblings and have no colon, because the CSV export writes `Parent:Child`. */
export function createCategoryFormSchema(categories: readonly Category[]): z.ZodType<Category, Category> {
  return z
    .object({
      id: z.string(),
      name: z
        .string()
        .overwrite(normalizeName)
        .min(1, 'Enter a name for this category.')
        .max(MAX_CATEGORY_NAME_LENGTH, `Use ${MAX_CATEGORY_NAME_LENGTH} characters or fewer.`)
        .refine((name) => !name.includes(':'), 'Enter the name without a colon.'),
      parentId: z.string().nullable(),
      kind: z.enum(CATEGORY_KINDS),
      color: z.enum(CATEGORY_COLORS),
      icon: z.enum(CATEGORY_ICON_NAMES),
    })
    .refine((category) => !hasDuplicateName(categories, category), {
      path: ['name'],
      error: 'You already have a category with this name here.',
    });
}
