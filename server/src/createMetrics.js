import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

/** Creates the Prometheus metrics. No label holds a key, a token or a machine. */
export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    collectProcessMetrics: () => collectDefaultMetrics({ register: registry }),
    pollLag: new Histogram({
      name: 'rackyield_poll_lag_seconds',
      help: 'Time from when a poll was due to when it started',
      buckets: [0.1, 0.25, 0.5, 1, 2, 5, 15, 30, 120],
      registers,
    }),
    pollResults: new Counter({
      name: 'rackyield_polls_total',
      help: 'Polls by result: success or the kind of marketplace error',
      labelNames: ['result'],
      registers,
    }),
    pollRate: new Gauge({
      name: 'rackyield_poll_rate_limit',
      help: 'Polls per second that this process allows itself',
      registers,
    }),
    faultPolls: new Counter({
      name: 'rackyield_marketplace_fault_polls_total',
      help: 'Polls whose result was attributed to a fault of the marketplace',
      registers,
    }),
    pushResults: new Counter({
      name: 'rackyield_pushes_total',
      help: 'Delivery attempts by outcome',
      labelNames: ['outcome'],
      registers,
    }),
    subscriptionResults: new Counter({
      name: 'rackyield_subscription_checks_total',
      help: 'Scheduled subscription checks by status',
      labelNames: ['status'],
      registers,
    }),
  };
}

/** @typedef {ReturnType<typeof createMetrics>} Metrics */
