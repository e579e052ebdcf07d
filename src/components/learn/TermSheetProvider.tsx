import { useCallback, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { TermSheetContext } from '../../context/TermSheetContext';
import type { GuideId } from '../../domain/contentIds';
import {
  getContentById,
  type ContentLink,
  type GlossaryTerm,
  type LearnContent,
} from '../../domain/learn/content';
import { useOpenContentLink } from '../../hooks/useOpenContentLink';
import { BottomSheet } from '../common/BottomSheet';
import { ContentLinks } from './ContentLinks';
import { TermDefinition } from './TermDefinition';

interface TermSheetProviderProps extends PropsWithChildren {
  content: LearnContent;
  /** The guide on screen. The sheet offers no link to it. */
  currentGuideId?: GuideId;
}

/** Gives its descendants `useOpenTerm`, which shows a definition with its related links. */
export function TermSheetProvider({
  content,
  currentGuideId,
  children,
}: TermSheetProviderProps): ReactElement {
  const openLink = useOpenContentLink();
  // The term outlives `isOpen`, so that the sheet keeps its text while it closes.
  const [term, setTerm] = useState<GlossaryTerm | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const pendingLink = useRef<ContentLink | null>(null);

  const openTerm = useCallback(
    (termId: string) => {
      Keyboard.dismiss();
      setTerm(getContentById(content.terms, termId));
      setIsOpen(true);
    },
    [content],
  );

  function selectLink(link: ContentLink): void {
    pendingLink.current = link;
    setIsOpen(false);
  }

  function openPendingLink(): void {
    if (pendingLink.current) openLink(pendingLink.current);
    pendingLink.current = null;
  }

  const links = term ? listTermLinks(term, currentGuideId) : [];
  return (
    <TermSheetContext value={openTerm}>
      {children}
      {term && (
        <BottomSheet
          isVisible={isOpen}
          title={term.title}
          onRequestClose={() => setIsOpen(false)}
          onClosed={openPendingLink}
        >
          <TermDefinition term={term} />
          {links.length > 0 && <ContentLinks content={content} links={links} onOpen={selectLink} />}
        </BottomSheet>
      )}
    </TermSheetContext>
  );
}

function listTermLinks(
  { guideId, calculatorId }: GlossaryTerm,
  currentGuideId?: GuideId,
): ContentLink[] {
  const links: ContentLink[] = [];
  if (guideId && guideId !== currentGuideId) links.push({ type: 'guide', id: guideId });
  if (calculatorId) links.push({ type: 'calculator', id: calculatorId });
  return links;
}
