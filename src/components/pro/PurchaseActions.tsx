import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../constants/theme';
import { BillingError } from '../../device/billing';
import {
  useProduct,
  useStoreRequests,
  type StoreOutcome,
  type StoreRequest,
} from '../../hooks/usePurchase';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

type NoticeKey = Exclude<StoreOutcome, 'unlocked'> | 'priceUnavailable';

const NOTICE_TONES: Record<NoticeKey, Tone> = {
  pending: 'accent',
  cancelled: 'neutral',
  restoreCancelled: 'neutral',
  notFound: 'neutral',
  offline: 'warning',
  priceUnavailable: 'warning',
  failed: 'danger',
  restoreFailed: 'danger',
  notSaved: 'danger',
};

/** The Upgrade screen's footer: the latest outcome, then the purchase and restore buttons. */
export function PurchaseActions(): ReactElement {
  const { t } = useTranslation();
  const productQuery = useProduct();
  const [outcomeKey, setOutcomeKey] = useState<NoticeKey | null>(null);
  const { activeRequest, startRequest } = useStoreRequests(outcome => {
    if (outcome === 'unlocked') return;
    setOutcomeKey(outcome);
    // VoiceOver ignores live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(t(`pro.outcomes.${outcome}.message`));
    }
  });

  const isLoadingPrice = productQuery.isFetching;
  const priceError = isLoadingPrice ? null : productQuery.error;
  const noticeKey = outcomeKey ?? (priceError && getPriceNoticeKey(priceError));

  function sendRequest(request: StoreRequest): void {
    setOutcomeKey(null);
    startRequest(request);
  }

  function reloadPrice(): void {
    setOutcomeKey(null);
    void productQuery.refetch();
  }

  function getPurchaseLabel(): string {
    if (isLoadingPrice) return t('pro.actions.loadingPrice');
    if (activeRequest === 'purchase') return t('pro.actions.purchasing');
    return t('pro.actions.purchase', { price: productQuery.data?.displayPrice });
  }

  return (
    <View style={styles.actions}>
      {noticeKey && (
        <View style={styles.notice}>
          <Notice
            tone={NOTICE_TONES[noticeKey]}
            title={t(`pro.outcomes.${noticeKey}.title`)}
            message={t(`pro.outcomes.${noticeKey}.message`)}
          />
        </View>
      )}
      {priceError ? (
        <Button icon="refresh" label={t('pro.actions.retry')} onPress={reloadPrice} />
      ) : (
        <Button
          label={getPurchaseLabel()}
          isBusy={isLoadingPrice || activeRequest === 'purchase'}
          isDisabled={activeRequest === 'restore'}
          onPress={() => sendRequest('purchase')}
        />
      )}
      <Button
        variant="link"
        isCompact
        label={t(activeRequest === 'restore' ? 'pro.actions.restoring' : 'pro.actions.restore')}
        isBusy={activeRequest === 'restore'}
        isDisabled={activeRequest === 'purchase'}
        onPress={() => sendRequest('restore')}
      />
    </View>
  );
}

function getPriceNoticeKey(error: Error): NoticeKey {
  return error instanceof BillingError && error.reason === 'offline'
    ? 'offline'
    : 'priceUnavailable';
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
  notice: { paddingBottom: spacing.sm },
});
