import { createBilling } from './billing';

test.each(['ios', 'android'])('onChange on %s reports events until unsubscribed', (platform) => {
  const nativeListeners = new Map();
  const nativeModule = {
    addListener(eventName, nativeListener) {
      nativeListeners.set(eventName, nativeListener);
      return { remove: () => nativeListeners.delete(eventName) };
    },
  };
  const listener = jest.fn();

  const unsubscribe = createBilling({ nativeModule, platform }).onChange(listener);
  nativeListeners.get('onChange')({});
  unsubscribe();

  expect(listener.mock.calls).toEqual([[]]);
  expect(nativeListeners.size).toBe(0);
});
