import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStockSummary } from '../../hooks/useBottleLots';
import { ShortcutCard } from '../batches/ShortcutCard';

export function BottleShortcut(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: stock, isError } = useStockSummary();

  function getText(): { title: string; caption: string } {
    const title = t('common.tabs.Inventory');
    if (isError) return { title, caption: t('bottles.shortcut.unavailable') };
    if (!stock) return { title, caption: t('common.states.loading') };
    if (stock.bottleCount === 0) return { title, caption: t('bottles.shortcut.empty') };
    return {
      title: t('bottles.bottleCount', { count: stock.bottleCount }),
      caption: t('bottles.shortcut.lots', { count: stock.lotCount }),
    };
  }

  return (
    <ShortcutCard
      {...getText()}
      icon="bottle-outline"
      onPress={() => navigation.navigate('Tabs', { screen: 'Inventory' })}
    />
  );
}
