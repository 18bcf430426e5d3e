export * from './machine.js';
export * from './marketplace/createMarketplaceClient.js';
export * from './marketplace/errors.js';
export * from './marketplace/parseEarnings.js';
export * from './marketplace/parseMachineList.js';
export * from './marketplace/parseMarketMetrics.js';
export * from './time.js';
