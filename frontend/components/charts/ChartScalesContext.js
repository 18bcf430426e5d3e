import { createContext } from 'react';

/** @type {import('react').Context<import('@/domain/charts/chartScales').ChartScales | null>} */
export const ChartScalesContext = createContext(null);
