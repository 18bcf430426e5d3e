import { useState } from 'react';
import { createStore, useStore } from 'zustand';

/**
 * The selected interval of one or more charts. It is a store, so that moving it renders only the
 * components that call `useCursorIndex`, and never the charts.
 * @typedef {import('zustand').StoreApi<{ index: number | null }>} ChartCursor
 */

/**
 * Creates a cursor without a selection. Give the caller a `key` to reset it when the axis changes.
 * @returns {ChartCursor}
 */
export function useChartCursor() {
  const [cursor] = useState(() => createStore(() => ({ index: null })));
  return cursor;
}

/**
 * Subscribes to the index of the selected interval.
 * @param {ChartCursor} cursor
 * @returns {number | null}
 */
export function useCursorIndex(cursor) {
  return useStore(cursor, ({ index }) => index);
}
