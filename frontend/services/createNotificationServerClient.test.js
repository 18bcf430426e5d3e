import { createNotificationServerClient } from './createNotificationServerClient';

const TOKEN = 'ab'.repeat(32);
const createClient = (request) => createNotificationServerClient({ httpClient: { request } });
const rejectWith = (status, data) => jest.fn().mockRejectedValue({ response: { status, data } });

test('the installation token is the bearer token', async () => {
  const request = jest.fn().mockResolvedValue({ status: 204, data: '' });

  await createClient(request).deleteRegistration(TOKEN);

  expect(request.mock.calls[0][0].headers).toEqual({ Authorization: `Bearer ${TOKEN}` });
});

test('not_registered means that there is no registration', async () => {
  const client = createClient(rejectWith(404, { code: 'not_registered' }));

  expect(await client.getRegistration(TOKEN)).toBeNull();
});

test('a 404 from a proxy does not mean that', async () => {
  const client = createClient(rejectWith(404, '<html></html>'));

  await expect(client.getRegistration(TOKEN)).rejects.toMatchObject({ code: 'unreachable' });
});

test('an HTML 200 is a failed save', async () => {
  const client = createClient(jest.fn().mockResolvedValue({ status: 200, data: '<html></html>' }));

  await expect(client.putRegistration(TOKEN, {})).rejects.toMatchObject({ code: 'unreachable' });
});
