import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ProIllustration } from '../../components/pro/ProIllustration';
import { PurchaseActions } from '../../components/pro/PurchaseActions';
import { spacing } from '../../constants/theme';
import { useContinueAfterUpgrade } from '../../hooks/useContinueAfterUpgrade';
import { useSetting } from '../../hooks/useSetting';
import type { ScreenProps } from '../../navigation/types';

const BENEFITS = [
  { key: 'unlimited', icon: 'infinite' },
  { key: 'payOnce', icon: 'pricetag-outline' },
  { key: 'private', icon: 'lock-closed-outline' },
] as const;

export function UpgradeScreen({ route, navigation }: ScreenProps<'Upgrade'>): ReactElement {
  const { t } = useTranslation();
  const isOwned = useSetting('proUnlocked');
  useContinueAfterUpgrade(route.params?.next);

  return (
    <Screen
      header={
        <View style={styles.header}>
          <IconButton icon="close" label={t('common.actions.close')} onPress={navigation.goBack} />
        </View>
      }
      footer={
        isOwned ? (
          <Button label={t('common.actions.done')} onPress={navigation.goBack} />
        ) : (
          <PurchaseActions />
        )
      }
    >
      <ProIllustration />
      <View style={styles.introduction}>
        {isOwned && <Badge tone="success" label={t('pro.owned.badge')} />}
        <AppText variant="title" role="heading" isCentered>
          {t(isOwned ? 'pro.owned.title' : 'pro.offer.title')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t(isOwned ? 'pro.owned.message' : 'pro.offer.message')}
        </AppText>
      </View>
      <RowGroup>
        {BENEFITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`pro.benefits.${key}.title`)}
            description={t(`pro.benefits.${key}.description`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
});
