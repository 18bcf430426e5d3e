import { DEFAULT_ALERT_SETTINGS, MINUTE_MS } from '@rackyield/core';
import { QueryClient } from '@tanstack/react-query';
import { getAlertHealth } from '@/domain/alerts/alertHealth';
import { recordRegistrationStatus, REGISTRATION_STATUS_QUERY_KEY } from './registration';

const SERVER_TIME_MS = Date.parse('2027-03-10T12:00:00Z');

test.each([
  { clockOffsetMinutes: 15, pollAgeMinutes: 1, expectedState: 'active' },
  { clockOffsetMinutes: -15, pollAgeMinutes: 10, expectedState: 'failing' },
])(
  'a poll $pollAgeMinutes minutes old is $expectedState with a clock offset of $clockOffsetMinutes minutes',
  ({ clockOffsetMinutes, pollAgeMinutes, expectedState }) => {
    const currentTime = new Date(SERVER_TIME_MS + clockOffsetMinutes * MINUTE_MS);
    const pollAgeMs = pollAgeMinutes * MINUTE_MS;
    const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

    recordRegistrationStatus(
      { services: { clock: { now: () => currentTime } }, queryClient },
      {
        serverTime: new Date(SERVER_TIME_MS).toISOString(),
        lastSuccessfulPollAt: new Date(SERVER_TIME_MS - pollAgeMs).toISOString(),
        pollingError: null,
        deliveryError: null,
      },
    );

    const health = getAlertHealth({
      savedSettings: { ...DEFAULT_ALERT_SETTINGS, offline: true },
      isRegistered: true,
      status: queryClient.getQueryData(REGISTRATION_STATUS_QUERY_KEY),
      currentTime,
    });
    expect(health).toMatchObject({
      state: expectedState,
      lastSuccessfulPollAt: new Date(currentTime - pollAgeMs).toISOString(),
    });
  },
);
