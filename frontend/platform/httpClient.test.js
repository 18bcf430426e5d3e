import { fetch } from 'expo/fetch';
import { createHttpClient } from './httpClient';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

test.each([undefined, '', 'http://alerts.example', 'alerts.example'])(
  '%s is refused',
  (baseUrl) => {
    expect(() => createHttpClient(baseUrl)).toThrow(/must be an HTTPS URL/);
  },
);

test('a request follows no redirect', async () => {
  fetch.mockResolvedValue({ status: 200, headers: new Headers(), text: async () => '{}' });

  await createHttpClient('https://alerts.example').get('/registration');

  expect(fetch).toHaveBeenCalledWith(
    'https://alerts.example/registration',
    expect.objectContaining({ redirect: 'manual' }),
  );
});
