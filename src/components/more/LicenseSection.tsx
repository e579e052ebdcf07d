import type { ReactElement } from 'react';
import type { LicenseNotice } from '../../hooks/useLicenseNotices';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';

interface LicenseSectionProps {
  title: string;
  notices: LicenseNotice[];
  onSelect(notice: LicenseNotice): void;
}

export function LicenseSection({ title, notices, onSelect }: LicenseSectionProps): ReactElement {
  return (
    <>
      <SectionHeader title={title} count={notices.length} />
      <RowGroup>
        {notices.map(notice => (
          <ListRow
            key={notice.name}
            title={notice.name}
            description={notice.license}
            onPress={() => onSelect(notice)}
          />
        ))}
      </RowGroup>
    </>
  );
}
