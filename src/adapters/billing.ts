import {requireOptionalNativeModule} from 'expo';
import type {Billing} from '../services/billing';
import {noStoreBilling} from './noStoreBilling';
import {storeKitBilling, type StoreKit} from './storeKitBilling';

declare const process: {
  env: {EXPO_PUBLIC_SUBSCRIPTION_ID?: string; EXPO_PUBLIC_PRIVACY_URL?: string};
};

// Only iOS has the module. Google Play cannot be reached without its billing library.
const storeKit = requireOptionalNativeModule<StoreKit>('StoreBilling');
const productId = process.env.EXPO_PUBLIC_SUBSCRIPTION_ID;

export const billing: Billing =
  storeKit && productId
    ? storeKitBilling(storeKit, productId, process.env.EXPO_PUBLIC_PRIVACY_URL)
    : noStoreBilling;
