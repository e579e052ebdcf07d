import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { AppText } from '../../components/common/AppText';
import { Card, RowGroup } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Vessel } from '../../components/illustrations/Vessel';
import { spacing } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/types';

const PRIVACY_TOPICS = [
  { key: 'collection', icon: 'eye-off-outline' },
  { key: 'storage', icon: 'phone-portrait-outline' },
  { key: 'backups', icon: 'archive-outline' },
  { key: 'permissions', icon: 'camera-outline' },
  { key: 'purchases', icon: 'card-outline' },
] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('more.about.title')} />}>
      <Card variant="hero" style={styles.hero}>
        <Vessel wineStyle="red" height={104} isFermenting />
        <View style={styles.text}>
          <AppText variant="title" role="heading">
            {t('more.about.appName')}
          </AppText>
          <AppText color="textSoft">{t('more.about.tagline')}</AppText>
          <AppText variant="label" color="accent">
            {t('more.about.version', { version })}
          </AppText>
        </View>
      </Card>
      <SectionHeader title={t('more.privacy.title')} />
      <RowGroup>
        {PRIVACY_TOPICS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`more.privacy.${key}.title`)}
            description={t(`more.privacy.${key}.description`)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title={t('more.licenses.title')}
          description={t('more.licenses.description')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  text: { flex: 1, gap: spacing.xs },
});
