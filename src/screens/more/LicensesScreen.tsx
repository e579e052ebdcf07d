import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { BottomSheet } from '../../components/common/BottomSheet';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { LicenseSection } from '../../components/more/LicenseSection';
import { useLicenseNotices, type LicenseNotice } from '../../hooks/useLicenseNotices';

const NOTICE_KINDS = ['font', 'library'] as const;

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useLicenseNotices();
  // The notice outlives `isVisible`, so the sheet keeps its text while it closes.
  const [sheet, setSheet] = useState<{ notice?: LicenseNotice; isVisible: boolean }>({
    isVisible: false,
  });

  return (
    <Screen header={<ScreenHeader title={t('more.licenses.title')} />}>
      <QueryView query={query}>
        {notices =>
          NOTICE_KINDS.map(kind => (
            <LicenseSection
              key={kind}
              title={t(`more.licenses.${kind}`)}
              notices={notices.filter(notice => notice.kind === kind)}
              onSelect={notice => setSheet({ notice, isVisible: true })}
            />
          ))
        }
      </QueryView>
      <BottomSheet
        isVisible={sheet.isVisible}
        title={sheet.notice?.name ?? ''}
        onRequestClose={() => setSheet({ ...sheet, isVisible: false })}
      >
        <AppText variant="caption" color="textSoft" selectable>
          {sheet.notice?.text}
        </AppText>
      </BottomSheet>
    </Screen>
  );
}
