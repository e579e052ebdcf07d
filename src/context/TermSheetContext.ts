import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

type OpenTerm = (termId: string) => void;

export const TermSheetContext = createContext<OpenTerm | null>(null);

export function useOpenTerm(): OpenTerm {
  return useRequiredContext(TermSheetContext, 'TermSheetContext');
}
