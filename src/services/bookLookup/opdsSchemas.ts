import { z } from 'zod';

/** Accepts one item or an array, and omits each item that does not match `itemSchema`. */
function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .unknown()
    .optional()
    .transform((value) =>
      (Array.isArray(value) ? value : [value]).flatMap((item: unknown) => {
        const result = itemSchema.safeParse(item);
        return result.success ? [result.data] : [];
      }),
    );
}

const textSchema = z
  .string()
  .transform((text) => text.replace(/\s+/g, ' ').trim())
  .pipe(z.string().min(1));

/** A string, or the first non-blank translation of a language map. */
const localizedTextSchema = z.union([
  textSchema,
  z
    .record(z.string(), z.unknown())
    .transform((translations) =>
      Object.values(translations).find((text) => textSchema.safeParse(text).success),
    )
    .pipe(textSchema),
]);

const namesSchema = createListSchema(
  z.union([textSchema, z.object({ name: localizedTextSchema }).transform(({ name }) => name)]),
);

const identifiersSchema = createListSchema(
  z.union([z.string(), z.object({ value: z.string() }).transform(({ value }) => value)]),
);

const positiveIntegerSchema = z.number().int().positive().nullable().catch(null);

/** Only the title is required. Any other invalid field is treated as absent. */
export const publicationSchema = z.object({
  metadata: z.object({
    title: localizedTextSchema,
    author: namesSchema,
    contributor: namesSchema,
    identifier: identifiersSchema,
    altIdentifier: identifiersSchema,
    published: z.string().catch(''),
    numberOfPages: positiveIntegerSchema,
  }),
  images: createListSchema(
    z.object({ href: textSchema, type: z.string().catch(''), width: positiveIntegerSchema }),
  ),
});

export type Publication = z.infer<typeof publicationSchema>;

/** Publications stay unparsed, so that a large feed costs no more than the results that are used. */
const publicationListSchema = z.array(z.unknown()).catch([]);

export const feedSchema = z.object({
  links: createListSchema(
    z.object({
      href: z.string(),
      rel: createListSchema(z.string()),
      templated: z.boolean().catch(false),
    }),
  ),
  publications: publicationListSchema,
  groups: createListSchema(z.object({ publications: publicationListSchema })),
});
