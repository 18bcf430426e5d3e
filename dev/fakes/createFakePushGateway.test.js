import { createFakePushGateway } from './createFakePushGateway.js';

test('a denied permission is not prompted for again', async () => {
  const gateway = createFakePushGateway();
  gateway.setPermissionAnswer('denied');
  await gateway.requestPermission();
  gateway.setPermissionAnswer('granted');
  expect(await gateway.requestPermission()).toBe('denied');
});

test('onTokenChange reports a rotation and no other change', () => {
  const gateway = createFakePushGateway();
  const handleTokenChange = jest.fn();
  gateway.onTokenChange(handleTokenChange);
  gateway.revokePermission();
  gateway.rotateToken();
  expect(handleTokenChange).toHaveBeenCalledTimes(1);
});

test('the tap that launched the app is reported once', () => {
  const gateway = createFakePushGateway();
  const handleOpen = jest.fn();
  gateway.setLaunchTap({ kind: 'rented', machineId: '1' });
  gateway.onOpen(handleOpen)();
  gateway.onOpen(handleOpen);
  expect(handleOpen.mock.calls).toEqual([[{ kind: 'rented', machineId: '1' }]]);
});
