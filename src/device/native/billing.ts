import { z } from 'zod';
import { BillingError, type Billing, type Entitlement, type PurchaseResult } from '../billing';
import NativeBilling, { type NativeEntitlement } from './specs/NativeBilling';

/** The same id in App Store Connect, Play Console and ios/Demijohn/Demijohn.storekit. */
export const PRO_PRODUCT_ID = 'app.demijohn.journal.pro';

const expectedErrorSchema = z.object({ code: z.enum(['offline', 'cancelled']) });

export const nativeBilling: Billing = {
  getProduct: async () => ({
    displayPrice: await NativeBilling.getDisplayPrice(PRO_PRODUCT_ID).catch(throwBillingError),
  }),

  purchase: () =>
    NativeBilling.purchase(PRO_PRODUCT_ID).then(convertToPurchaseResult, error => {
      const { reason } = convertToBillingError(error);
      return reason === 'cancelled' ? { status: 'cancelled' } : { status: 'failed', reason };
    }),

  restore: () =>
    NativeBilling.restore(PRO_PRODUCT_ID).then(
      ({ status, purchaseRef }) => (status === 'owned' ? purchaseRef : null),
      throwBillingError,
    ),

  getEntitlement: () =>
    NativeBilling.getEntitlement(PRO_PRODUCT_ID).then(convertToEntitlement, throwBillingError),

  subscribeToUpdates: listener => {
    const subscription = NativeBilling.onPurchaseUpdated(productId => {
      if (productId === PRO_PRODUCT_ID) listener();
    });
    return () => subscription.remove();
  },
};

function convertToPurchaseResult({ status, purchaseRef }: NativeEntitlement): PurchaseResult {
  if (status === 'owned') return { status: 'purchased', purchaseRef };
  return status === 'pending' ? { status } : { status: 'failed', reason: 'store' };
}

function convertToEntitlement({ status, purchaseRef }: NativeEntitlement): Entitlement {
  return status === 'owned' || status === 'revoked' ? { status, purchaseRef } : { status };
}

function convertToBillingError(error: unknown): BillingError {
  const reason = expectedErrorSchema.safeParse(error).data?.code ?? 'store';
  return new BillingError(reason, String(error));
}

function throwBillingError(error: unknown): never {
  throw convertToBillingError(error);
}
