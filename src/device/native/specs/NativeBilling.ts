import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeEntitlement = {
  status: 'owned' | 'revoked' | 'pending' | 'none';
  /** Empty for `pending` and `none`. */
  purchaseRef: string;
};

/** StoreKit 2 and Play Billing. A rejection's `code` is `offline`, `cancelled` or `store`. */
export interface Spec extends TurboModule {
  getDisplayPrice(productId: string): Promise<string>;
  /** Shows the store's purchase dialog, and finishes or acknowledges the purchase. */
  purchase(productId: string): Promise<NativeEntitlement>;
  /** Never prompts. On Android it also retries a missing acknowledgement. */
  getEntitlement(productId: string): Promise<NativeEntitlement>;
  /** Refreshes the store's records first. On iOS that prompts for sign-in. */
  restore(productId: string): Promise<NativeEntitlement>;
  /** Emits the id of a product whose purchase changed outside `purchase`. */
  readonly onPurchaseUpdated: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
