import { BEAD_KEYS } from '@domain/beads';
import { LESSON_ILLUSTRATIONS } from '@domain/catalog';
import { idSchema } from '@domain/ids';
import * as z from 'zod';

const MAX_STAGE_COUNT = 3;
const MAX_AGE_MONTHS = 18 * 12;
const EMPTY_LIST_MESSAGE = 'needs at least one entry';

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1, 'must not be empty').max(maxLength, `must have at most ${maxLength} characters`);
}

const titleSchema = createTextSchema(80);
const fileNameSchema = createTextSchema(255);

const priceSchema = z.strictObject({
  amount: z.number().positive().multipleOf(0.01),
  currency: z.enum(Intl.supportedValuesOf('currency'), 'must be an ISO 4217 code such as EUR'),
});

function createListSchema<Entry extends z.ZodType<Record<Key, string>>, Key extends string>(
  uniqueKey: Key,
  entrySchema: Entry,
): z.ZodArray<Entry> {
  return z.array(entrySchema).superRefine((entries, context) => {
    const values = entries.map((entry) => entry[uniqueKey]);
    values.forEach((value, index) => {
      const firstIndex = values.indexOf(value);
      if (firstIndex === index) return;
      const message = `is already used by entry ${firstIndex + 1}`;
      context.addIssue({ code: 'custom', path: [index, uniqueKey], input: value, message });
    });
  });
}

export const stagesSchema = createListSchema('id', z.strictObject({ id: idSchema, title: titleSchema }))
  .min(1, EMPTY_LIST_MESSAGE)
  .max(MAX_STAGE_COUNT);

export const coursesSchema = createListSchema(
  'id',
  z.strictObject({ id: idSchema, stage: idSchema, title: titleSchema, price: priceSchema.nullish() }),
).min(1, EMPTY_LIST_MESSAGE);

const stampFields = { id: idSchema, title: createTextSchema(30) };

export const stampsSchema = createListSchema(
  'id',
  z.discriminatedUnion('rule', [
    z.strictObject({ ...stampFields, rule: z.literal('beadEarned'), bead: z.enum(BEAD_KEYS) }),
    z.strictObject({ ...stampFields, rule: z.literal('adventuresCount'), count: z.int().positive() }),
    z.strictObject({ ...stampFields, rule: z.literal('testPassed') }),
  ]),
);

export const exercisesSchema = createListSchema(
  'key',
  z.strictObject({
    key: idSchema,
    title: titleSchema,
    illustration: z.enum(LESSON_ILLUSTRATIONS),
    instructions: createTextSchema(500),
  }),
).min(1, EMPTY_LIST_MESSAGE);

export const tiersSchema = createListSchema(
  'id',
  z.strictObject({ id: z.enum(['monthly', 'yearly']), price: priceSchema }),
).min(1, EMPTY_LIST_MESSAGE);

export const filesSchema = createListSchema(
  'id',
  z.strictObject({
    id: idSchema,
    title: titleSchema,
    description: createTextSchema(200),
    kind: z.enum(['workbook', 'gameGuide']),
    course: idSchema.nullish(),
    file: fileNameSchema,
  }),
);

export const synonymsSchema = z.array(z.array(createTextSchema(60)).min(2));

export const frontMatterSchema = z.strictObject({
  id: idSchema,
  title: titleSchema,
  aim: createTextSchema(160),
  bead: z.enum(BEAD_KEYS).nullish(),
  minimumAgeMonths: z.int().min(0).max(MAX_AGE_MONTHS),
  illustration: z.enum(LESSON_ILLUSTRATIONS).nullish(),
  cover: fileNameSchema.nullish(),
  video: fileNameSchema.nullish(),
});

export type StampEntry = z.infer<typeof stampsSchema>[number];
export type FileEntry = z.infer<typeof filesSchema>[number];
export type FrontMatter = z.infer<typeof frontMatterSchema>;
