/** @import { Billing } from '@/services/interfaces' */
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { createAppStoreBilling } from './billingAppStore';
import { createPlayStoreBilling } from './billingPlayStore';

/**
 * Creates the `Billing` of the device's store, on `modules/store-billing`.
 * @param {{ nativeModule?: object, platform?: 'ios' | 'android' }} [dependencies]
 * @returns {Billing}
 */
export function createBilling({
  nativeModule = requireNativeModule('StoreBilling'),
  platform = Platform.OS,
} = {}) {
  const createStoreBilling = platform === 'ios' ? createAppStoreBilling : createPlayStoreBilling;
  return {
    ...createStoreBilling(nativeModule),
    onChange(listener) {
      const subscription = nativeModule.addListener('onChange', () => listener());
      return () => subscription.remove();
    },
  };
}
