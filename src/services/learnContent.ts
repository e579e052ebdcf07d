import { learnContentSchema, type LearnContent } from '../domain/learn/content';

/** The dynamic import keeps the content's evaluation out of start-up. */
export async function loadLearnContent(): Promise<LearnContent> {
  const { bundledContent } = await import('../data/learnContent');
  return learnContentSchema.parse(bundledContent);
}
