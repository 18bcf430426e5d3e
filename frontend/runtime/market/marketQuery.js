/** Its data is the marketplace's published figures for every GPU model. */
export const MARKET_QUERY_KEY = ['marketMetrics'];
