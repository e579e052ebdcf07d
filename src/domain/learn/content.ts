import { z } from 'zod';
import { CALCULATOR_IDS, GUIDE_IDS } from '../contentIds';

export const GUIDE_CATEGORIES = ['start', 'styles', 'techniques', 'help'] as const;

export const CHECKLIST_IDS = ['starting', 'sampling', 'racking', 'bottling', 'storing'] as const;
export type ChecklistId = (typeof CHECKLIST_IDS)[number];

const DIAGRAM_IDS = ['meniscus', 'gravityCurve', 'siphon', 'headspace', 'fillLevel'] as const;
export type DiagramId = (typeof DIAGRAM_IDS)[number];

const textSchema = z.string().min(1);
const guideIdSchema = z.enum(GUIDE_IDS);
const calculatorIdSchema = z.enum(CALCULATOR_IDS);
const stepSchema = z.strictObject({ title: textSchema, text: textSchema });
const tableRowSchema = z.tuple([textSchema, textSchema, textSchema]);

const contentLinkSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('guide'), id: guideIdSchema }),
  z.strictObject({ type: z.literal('calculator'), id: calculatorIdSchema }),
  z.strictObject({ type: z.literal('checklist'), id: z.enum(CHECKLIST_IDS) }),
]);
export type ContentLink = z.output<typeof contentLinkSchema>;

/** The text of paragraphs, steps and list items can link a glossary term as `[label](termId)`. */
const guideBlockSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('paragraph'), text: textSchema }),
  z.strictObject({ type: z.literal('steps'), steps: z.array(stepSchema).min(2) }),
  z.strictObject({ type: z.literal('list'), items: z.array(textSchema).min(2) }),
  z.strictObject({ type: z.enum(['caution', 'tip']), title: textSchema, text: textSchema }),
  z.strictObject({
    type: z.literal('table'),
    columns: tableRowSchema,
    rows: z.array(tableRowSchema).min(1),
  }),
  z.strictObject({
    type: z.literal('diagram'),
    diagramId: z.enum(DIAGRAM_IDS),
    /** One entry for each numbered marker, in order. */
    legend: z.array(textSchema).min(1),
  }),
  z.strictObject({ type: z.literal('links'), links: z.array(contentLinkSchema).min(1) }),
]);
export type GuideBlock = z.output<typeof guideBlockSchema>;

const guideSchema = z.strictObject({
  id: guideIdSchema,
  category: z.enum(GUIDE_CATEGORIES),
  title: textSchema,
  tagline: textSchema,
  summary: textSchema,
  /** Search words that name the guide's subject but are not in its title. */
  keywords: z.array(textSchema),
  sections: z
    .array(z.strictObject({ heading: textSchema, blocks: z.array(guideBlockSchema).min(1) }))
    .min(1),
  nextGuideIds: z.array(guideIdSchema).min(1),
});
export type Guide = z.output<typeof guideSchema>;

const glossaryTermSchema = z.strictObject({
  id: textSchema,
  title: textSchema,
  synonyms: z.array(textSchema),
  summary: textSchema,
  detail: textSchema,
  guideId: guideIdSchema.optional(),
  calculatorId: calculatorIdSchema.optional(),
});
export type GlossaryTerm = z.output<typeof glossaryTermSchema>;

const checklistSchema = z.strictObject({
  id: z.enum(CHECKLIST_IDS),
  title: textSchema,
  summary: textSchema,
  guideId: guideIdSchema,
  /** Step ids are stored in the `checklistTicks` setting, so renaming one discards its tick. */
  steps: z.array(stepSchema.extend({ id: textSchema })).min(1),
});
export type Checklist = z.output<typeof checklistSchema>;

export const learnContentSchema = z.strictObject({
  guides: z.array(guideSchema),
  terms: z.array(glossaryTermSchema),
  checklists: z.array(checklistSchema),
});
export type LearnContent = z.output<typeof learnContentSchema>;

/** Throws for an unknown `id`. The content test proves that every bundled link resolves. */
export function getContentById<Item extends { id: string }>(items: Item[], id: Item['id']): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) throw new Error(`No bundled content has id "${id}"`);
  return item;
}
