import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/ScreenHeader';
import { ProRows } from '../../components/pro/ProRows';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen hasTabBar header={<TabHeader title={t('common.tabs.More')} />}>
      <RowGroup>
        <ListRow
          icon="options-outline"
          title={t('settings.title')}
          onPress={() => navigation.navigate('Units')}
        />
      </RowGroup>
      <ProRows />
    </Screen>
  );
}
