/** @import { States } from '@/stores/loadStores' */
import { use } from 'react';
import { useStore } from 'zustand';
import { selectIsPremium } from '@/stores/storeDefinitions';
import { DemoContext, RuntimeContext, SessionContext } from './RuntimeContext';

/**
 * Returns the runtime of the user's own data, or of Demo Mode while that is open.
 * @returns {import('@/runtime/app/loadRuntime').Runtime}
 */
export function useRuntime() {
  return use(RuntimeContext);
}

/**
 * Returns the session, or null while signed out. Screens mount again when it is replaced.
 * @returns {import('@/runtime/auth/createSession').Session}
 */
export function useSession() {
  return use(SessionContext);
}

/**
 * Subscribes to part of a store.
 * @template {keyof States} Name
 * @template Selection
 * @param {Name} storeName
 * @param {(state: States[Name]) => Selection} selectValue Must return a stable reference.
 * @returns {Selection}
 */
export function useStoreValue(storeName, selectValue) {
  return useStore(useRuntime().stores[storeName], selectValue);
}

/**
 * Reports whether the plan is Premium.
 * @returns {boolean}
 */
export function useIsPremium() {
  return useStoreValue('plan', selectIsPremium);
}

/** Returns whether Demo Mode is open, and the functions that enter and exit it. */
export function useDemoMode() {
  return use(DemoContext);
}
