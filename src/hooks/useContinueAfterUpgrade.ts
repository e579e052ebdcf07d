import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import { useBatchStatusActions } from './useBatches';
import { useSetting } from './useSetting';

/** What the user was doing when the free limit stopped them. */
export type BlockedAction =
  { type: 'newBatch'; sourceBatchId?: string } | { type: 'reactivate'; batchId: string };

/**
 * Closes the screen and runs `next` once Pro is unlocked, whether by a purchase, a restore or an
 * approval. It does nothing when Pro was already unlocked at mount.
 */
export function useContinueAfterUpgrade(next: BlockedAction | undefined): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const showToast = useShowToast();
  const { reactivate } = useBatchStatusActions();
  // A tapped reminder can open another screen above this one.
  const isFocused = useIsFocused();
  const isUnlocked = useSetting('proUnlocked');
  const [wasUnlockedAtMount] = useState(isUnlocked);

  const continueToNext = useEffectEvent(() => {
    haptics.playLightImpact();
    showToast({ message: t('pro.outcomes.unlocked.message') });
    if (next?.type === 'newBatch') {
      navigation.dispatch(StackActions.replace('BatchForm', { sourceBatchId: next.sourceBatchId }));
      return;
    }
    navigation.goBack();
    if (next?.type === 'reactivate') reactivate(next.batchId);
  });

  useEffect(() => {
    if (isFocused && isUnlocked && !wasUnlockedAtMount) continueToNext();
  }, [isFocused, isUnlocked, wasUnlockedAtMount]);
}
