import NetInfo from '@react-native-community/netinfo';

/**
 * Creates the connectivity adapter.
 * @returns {import('@/services/interfaces').Network}
 */
export function createNetwork() {
  // NetInfo's reachability probe requests a third party's URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
