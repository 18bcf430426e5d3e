import { DAY_MS, MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { getDayOfDate, splitByDay } from '@/domain/app/dayRange';
import { API_KEY, createTestServices } from '../../../tests/support/app/createTestServices';
import { buildRange } from '../../../tests/support/app/reports';
import {
  getEarningsQueryOptions,
  getRangeQuery,
  HISTORY_QUERY,
  RECENT_QUERY,
  MAX_REPORT_COUNTS,
} from './earningsQueries';
import { getRecentEarnings, refreshRecentEarnings } from './earningsRefresh';
import { loadRuntime } from '@/runtime/app/loadRuntime';
import { connectKey, signOut } from '@/runtime/auth/authentication';

const EARNINGS = Object.entries({ '2019-12-31': 1, '2026-01-01': 20, '2026-11-18': 300 }).map(
  ([date, amount]) => ({
    machine_id: 1,
    day: getDayOfDate(date),
    gpu_earn: amount,
  }),
);

async function createSession({ isPremium = true, ...options } = {}) {
  const services = createTestServices({ earnings: EARNINGS, balance: 5, ...options });
  const session = await connectKey(await loadRuntime(services), API_KEY);
  session.stores.plan.setState({ entitlement: { premium: isPremium } });
  return { session, marketplace: services.fakeMarketplace };
}

async function runQuery(session, earningsQuery) {
  const { queryClient } = session;
  queryClient.prefetchQuery(getEarningsQueryOptions(session, earningsQuery));
  await jest.advanceTimersByTimeAsync(25 * SECOND_MS);
  return queryClient.getQueryState(earningsQuery.queryKey);
}

describe('refreshRecentEarnings', () => {
  test('it makes the figures available without a user interface', async () => {
    const { session } = await createSession();

    await refreshRecentEarnings(session);

    expect(getRecentEarnings(session)).toEqual({
      today: '300.00',
      last30: '300.00',
      balance: '5',
      dayNumber: getDayOfDate('2026-11-18'),
      fetchedAt: '2026-11-18T14:02:00.000Z',
    });
  });

  test.each([
    ['2026-11-18T14:02:00Z', 4, 1],
    ['2026-11-18T14:02:00Z', 5, 2],
    ['2026-11-18T23:59:30Z', 1, 2],
  ])(
    'a call at %s and one %i min later make %i requests',
    async (currentTime, minuteCount, expectedCount) => {
      const { session, marketplace } = await createSession({ currentTime });
      await refreshRecentEarnings(session);
      await jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS);

      await refreshRecentEarnings(session);

      expect(marketplace.getRequests('earnings')).toHaveLength(expectedCount);
    },
  );

  test.each([
    [89, 1],
    [90, 2],
  ])(
    'a call %i s after Retry-After: 90 brings the requests to %i',
    async (secondCount, expectedCount) => {
      const { session, marketplace } = await createSession();
      marketplace.setFailure('earnings', 'rateLimitedWithRetryAfter');
      await refreshRecentEarnings(session);
      await jest.advanceTimersByTimeAsync(secondCount * SECOND_MS);

      await refreshRecentEarnings(session);

      expect(marketplace.getRequests('earnings')).toHaveLength(expectedCount);
    },
  );

  test('it makes no request on the free plan', async () => {
    const { session, marketplace } = await createSession({ isPremium: false });

    await refreshRecentEarnings(session);

    expect(marketplace.getRequests('earnings')).toEqual([]);
  });

  test('it shares the queue with the other queries', async () => {
    const { session, marketplace } = await createSession();

    refreshRecentEarnings(session);
    await runQuery(session, HISTORY_QUERY);

    const [first, second] = marketplace.getRequests('earnings');
    expect(second.receivedAt - first.receivedAt).toBe(2500);
  });

  test('a response that arrives after sign-out changes nothing', async () => {
    const { session, marketplace } = await createSession();
    marketplace.holdResponses('earnings');
    const refresh = refreshRecentEarnings(session);
    await jest.advanceTimersByTimeAsync(0);
    await signOut(session);

    marketplace.releaseResponses();
    await refresh;
    await jest.advanceTimersByTimeAsync(0);

    expect(session.queryClient.getQueryData(RECENT_QUERY.queryKey)).toBeUndefined();
    expect(session.stores.credential.getState().hasBillingScope).toBeNull();
  });
});

test.each([
  [null, true],
  ['missingRouteAccess', false],
  ['unauthorized', null],
  ['forbidden', null],
  ['serverError', null],
])('the failure %s sets hasBillingScope to %s', async (failureName, expected) => {
  const { session, marketplace } = await createSession();
  if (failureName) marketplace.setFailure('earnings', failureName);

  await refreshRecentEarnings(session);

  expect(session.stores.credential.getState().hasBillingScope).toBe(expected);
});

describe('the total of earlier months', () => {
  test('a refused range is requested one year at a time', async () => {
    const { session, marketplace } = await createSession();
    marketplace.setMaxEarningsDayCount(366);

    const { data } = await runQuery(session, HISTORY_QUERY);

    expect(data.total).toBe('21');
    expect(marketplace.getRequests('earnings').map(({ status }) => status)).toEqual([
      400,
      ...Array(9).fill(200),
    ]);
  });

  test('a timeout falls back to years too', async () => {
    const { session, marketplace } = await createSession();
    marketplace.setFailure('earnings', 'connectionDropped', { requestCount: 1 });

    expect((await runQuery(session, HISTORY_QUERY)).data.total).toBe('21');
  });

  test('a failed year gives an error instead of a partial total', async () => {
    const { session, marketplace } = await createSession();
    marketplace.setMaxEarningsDayCount(365);

    expect(await runQuery(session, HISTORY_QUERY)).toMatchObject({
      data: undefined,
      error: { status: 400 },
    });
  });

  test('a rate limit does not fall back to years', async () => {
    const { session, marketplace } = await createSession();
    marketplace.setFailure('earnings', 'rateLimited');

    await runQuery(session, HISTORY_QUERY);

    expect(marketplace.getRequests('earnings')).toHaveLength(1);
  });

  test.each([
    [12, 1],
    [13, 2],
  ])(
    'a second use %i days after November 18 brings the requests to %i',
    async (dayCount, expectedCount) => {
      const { session, marketplace } = await createSession();
      await runQuery(session, HISTORY_QUERY);
      jest.setSystemTime(Date.now() + dayCount * DAY_MS);

      await runQuery(session, HISTORY_QUERY);

      expect(marketplace.getRequests('earnings')).toHaveLength(expectedCount);
    },
  );
});

test('storage keeps the latest ranges, and they do not evict a closed month', async () => {
  const { session } = await createSession();
  const currentDay = getDayOfDate('2026-11-18');
  const closedMonth = buildRange('2026-09-01', '2026-09-30');
  const singleDays = splitByDay(buildRange('2026-10-01', '2026-10-20'));

  for (const range of [closedMonth, ...singleDays]) {
    await runQuery(session, getRangeQuery(range, currentDay));
  }

  const keptRanges = [closedMonth, ...singleDays.slice(-MAX_REPORT_COUNTS.otherRange)];
  expect(await session.records.listNames('cache.["earnings"')).toEqual(
    keptRanges.map((range) => `cache.${JSON.stringify(getRangeQuery(range, currentDay).queryKey)}`),
  );
});

test('a refused statement period is requested one month at a time', async () => {
  const { session, marketplace } = await createSession();
  marketplace.setMaxEarningsDayCount(31);
  const range = buildRange('2025-12-15', '2026-02-01');

  const { data } = await runQuery(session, getRangeQuery(range, getDayOfDate('2026-11-18')));

  expect(data.total).toBe('20');
  expect(marketplace.getRequests('earnings').map(({ status }) => status)).toEqual([
    400, 200, 200, 200,
  ]);
});
