import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../constants/icons';
import { getContentById, type ContentLink, type LearnContent } from '../../domain/learn/content';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';

const LINK_ICONS: Record<ContentLink['type'], IconName> = {
  guide: 'book-outline',
  calculator: 'calculator-outline',
  checklist: 'sparkles-outline',
};

interface ContentLinksProps {
  content: LearnContent;
  links: ContentLink[];
  onOpen(link: ContentLink): void;
}

export function ContentLinks({ content, links, onOpen }: ContentLinksProps): ReactElement {
  const { t } = useTranslation();

  function getLinkTitle(link: ContentLink): string {
    switch (link.type) {
      case 'guide':
        return getContentById(content.guides, link.id).title;
      case 'checklist':
        return getContentById(content.checklists, link.id).title;
      case 'calculator':
        return t(`calculators.${link.id}.title`);
    }
  }

  return (
    <RowGroup>
      {links.map(link => (
        <ListRow
          key={`${link.type}-${link.id}`}
          icon={LINK_ICONS[link.type]}
          title={getLinkTitle(link)}
          description={t(`learn.links.${link.type}`)}
          onPress={() => onOpen(link)}
        />
      ))}
    </RowGroup>
  );
}
