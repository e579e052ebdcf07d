import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LearnContent } from '../domain/learn/content';
import { loadLearnContent } from '../services/learnContent';

export function useLearnContent(): UseQueryResult<LearnContent> {
  return useQuery({ queryKey: ['learnContent'], queryFn: loadLearnContent });
}
