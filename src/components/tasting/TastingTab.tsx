import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hueColors } from '../../constants/hueColors';
import { wineColors } from '../../constants/theme';
import type { BatchHistory } from '../../domain/history/batchHistory';
import type { WineStyle } from '../../domain/records/batch';
import type { TastingNote } from '../../domain/records/tastingNote';
import { hasDescriptor } from '../../domain/tasting/descriptors';
import { HUES } from '../../domain/tasting/vocabulary';
import { useFormatter } from '../../hooks/useFormatter';
import { useTastingNotes } from '../../hooks/useTastingNotes';
import { EmptyState } from '../common/EmptyState';
import { EntryRow } from '../common/EntryRow';
import { PagedItems } from '../common/PagedItems';
import { QueryView } from '../common/QueryView';
import { getVerdict } from './verdicts';
import { WineGlass } from './WineGlass';

const PAGE_SIZE = 20;

export function TastingTab({ history: { batch } }: { history: BatchHistory }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useTastingNotes(batch.id)}>
      {notes =>
        notes.length === 0 ? (
          <EmptyState
            icon="wine-outline"
            title={t('tasting.emptyTitle')}
            message={t('tasting.emptyMessage')}
          />
        ) : (
          <PagedItems items={notes} pageSize={PAGE_SIZE} showMoreLabel={t('tasting.showMore')}>
            {visibleNotes =>
              visibleNotes.map(note => (
                <TastingRow key={note.id} note={note} wineStyle={batch.style} />
              ))
            }
          </PagedItems>
        )
      }
    </QueryView>
  );
}

function TastingRow({
  note,
  wineStyle,
}: {
  note: TastingNote;
  wineStyle: WineStyle;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { id, batchId, score, appearance, aroma, palate, notes } = note;
  const hue = HUES.find(key => hasDescriptor(appearance ?? '', t(`tasting.hues.${key}`)));

  return (
    <EntryRow
      leading={<WineGlass color={hue ? hueColors[hue] : wineColors[wineStyle]} />}
      title={formatDate(note.tastedAt)}
      description={[appearance, aroma, palate, notes && t('tasting.rowNotes', { notes })]
        .filter(Boolean)
        .join('\n')}
      figure={score === null ? undefined : t('tasting.rowScore', { score })}
      figureCaption={getVerdict(t, score)}
      onPress={() => navigation.navigate('TastingForm', { batchId, tastingNoteId: id })}
    />
  );
}
