import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, wineColors } from '../../constants/theme';
import { useDialogs, type MenuAction } from '../../context/DialogContext';
import type { InventoryItem } from '../../domain/bottles/inventory';
import { useDeleteLot, useTakeBottle } from '../../hooks/useBottleLots';
import { useFormatter } from '../../hooks/useFormatter';
import { joinCaption } from '../../i18n/formatter';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { Touchable } from '../common/Touchable';
import { Bottle } from '../illustrations/Bottle';
import { WineTile } from '../illustrations/WineTile';

interface LotCardProps {
  item: InventoryItem;
  /** Adds "Open batch" to the menu. */
  linksToBatch?: boolean;
  onTakeBottle(lotId: string): void;
}

export const LotCard = memo(function LotCard({
  item,
  linksToBatch = false,
  onTakeBottle,
}: LotCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const takeBottle = useTakeBottle();
  const showLotMenu = useLotMenu(item, linksToBatch);
  const { lot, batchName: name, style } = item;
  const size = t('bottles.size', { size: lot.sizeMl });
  const isEmpty = lot.countLeft === 0;

  return (
    <Card style={styles.card}>
      <WineTile wineStyle={style}>
        <Bottle wineStyle={style} height={76} isEmpty={isEmpty} />
      </WineTile>
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText variant="strong" color={isEmpty ? 'textSecondary' : 'text'} style={styles.name}>
            {name}
          </AppText>
          <View style={styles.menuButton}>
            <IconButton
              icon="ellipsis-horizontal"
              label={t('bottles.lot.options', { name, size })}
              color={colors.textSecondary}
              onPress={showLotMenu}
            />
          </View>
        </View>
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {joinCaption(size, t('bottles.lot.bottledOn', { date: formatFullDate(lot.bottledAt) }))}
        </AppText>
        <View style={styles.stockRow}>
          <View style={styles.stock}>
            <AppText variant="caption" color="textSecondary">
              <AppText variant="section" color={isEmpty ? 'textSecondary' : 'text'} isTabular>
                {lot.countLeft}
              </AppText>{' '}
              {t('bottles.lot.left', { total: lot.countStart })}
            </AppText>
            <ProgressBar fraction={lot.countLeft / lot.countStart} color={wineColors[style]} />
          </View>
          <Touchable
            aria-label={t('bottles.lot.takeOne', { name, size })}
            disabled={isEmpty}
            onPress={() => {
              onTakeBottle(lot.id);
              takeBottle(item);
            }}
            style={styles.takeButton}
          >
            <AppText variant="strong" color="accent" maxFontSizeMultiplier={1.4}>
              {t('bottles.lot.minusOne')}
            </AppText>
          </Touchable>
        </View>
      </View>
    </Card>
  );
});

function useLotMenu(item: InventoryItem, linksToBatch: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const deleteLot = useDeleteLot();
  const { id: lotId, batchId } = item.lot;

  return () => {
    const openBatchAction: MenuAction = {
      icon: 'demijohn-outline',
      label: t('bottles.lot.openBatch'),
      onPress: () => navigation.navigate('BatchDetail', { batchId, tab: 'bottles' }),
    };
    showMenu({
      title: item.batchName,
      actions: [
        {
          icon: 'create-outline',
          label: t('bottles.lot.adjust'),
          description: t('bottles.lot.adjustCaption'),
          onPress: () => navigation.navigate('BottleForm', { batchId, lotId }),
        },
        {
          icon: 'pricetag-outline',
          label: t('bottles.designLabel'),
          onPress: () => navigation.navigate('LabelDesigner', { batchId }),
        },
        ...(linksToBatch ? [openBatchAction] : []),
        {
          icon: 'trash-outline',
          label: t('bottles.lot.delete'),
          isDestructive: true,
          onPress: () => void deleteLot(item),
        },
      ],
    });
  };
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 14, padding: spacing.md },
  content: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', paddingTop: 2 },
  name: { flex: 1 },
  // The 44-point target extends into the card's padding, so the title row stays one line high.
  menuButton: { marginVertical: -11, marginRight: -spacing.sm },
  caption: { pointerEvents: 'none' },
  stockRow: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingTop: 2 },
  stock: { flex: 1, gap: 6 },
  takeButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.primaryOutline,
    backgroundColor: colors.primaryTint,
  },
});
