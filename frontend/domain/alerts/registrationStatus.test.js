import { DEFAULT_ALERT_SETTINGS, MINUTE_MS } from '@rackyield/core';
import { getAlertHealth } from '@/domain/alerts/alertHealth';
import { buildRegistrationStatus } from './registrationStatus';

const SERVER_TIME_MS = Date.parse('2027-03-10T12:00:00Z');

test.each([
  { clockOffsetMinutes: 15, pollAgeMinutes: 1, expectedState: 'active' },
  { clockOffsetMinutes: -15, pollAgeMinutes: 10, expectedState: 'failing' },
])(
  'a poll $pollAgeMinutes minutes old is $expectedState with a clock offset of $clockOffsetMinutes minutes',
  ({ clockOffsetMinutes, pollAgeMinutes, expectedState }) => {
    const currentTime = new Date(SERVER_TIME_MS + clockOffsetMinutes * MINUTE_MS);
    const pollAgeMs = pollAgeMinutes * MINUTE_MS;

    const status = buildRegistrationStatus(
      {
        serverTime: new Date(SERVER_TIME_MS).toISOString(),
        lastSuccessfulPollAt: new Date(SERVER_TIME_MS - pollAgeMs).toISOString(),
        pollingError: null,
        deliveryError: null,
      },
      currentTime,
    );

    const health = getAlertHealth({
      savedSettings: { ...DEFAULT_ALERT_SETTINGS, offline: true },
      isRegistered: true,
      status,
      currentTime,
    });
    expect(health).toMatchObject({
      state: expectedState,
      lastSuccessfulPollAt: new Date(currentTime - pollAgeMs).toISOString(),
    });
  },
);
