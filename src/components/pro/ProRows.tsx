import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../constants/theme';
import { useShowToast } from '../../context/ToastContext';
import { useStoreRequests } from '../../hooks/usePurchase';
import { useSetting } from '../../hooks/useSetting';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';

export function ProRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const isOwned = useSetting('proUnlocked');
  const { activeRequest, startRequest } = useStoreRequests(outcome =>
    showToast(
      outcome === 'unlocked'
        ? { message: t('pro.rows.restored') }
        : { message: t(`pro.outcomes.${outcome}.message`), isError: true },
    ),
  );

  return (
    <RowGroup>
      <ListRow
        icon="infinite"
        title={t(isOwned ? 'pro.rows.owned' : 'pro.rows.upgrade')}
        description={t('pro.benefits.unlimited.title')}
        value={isOwned ? t('pro.owned.badge') : undefined}
        onPress={() => navigation.navigate('Upgrade')}
      />
      <ListRow
        icon="receipt-outline"
        title={t(activeRequest ? 'pro.actions.restoring' : 'pro.actions.restore')}
        trailing={
          activeRequest && (
            <View aria-hidden>
              <ActivityIndicator color={colors.accent} />
            </View>
          )
        }
        onPress={() => startRequest('restore')}
      />
    </RowGroup>
  );
}
