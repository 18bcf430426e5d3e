import { Linking } from 'react-native';
import { LINK_PREFIX } from '@/domain/app/links';

// A linked screen opens above the tabs, so Back works.
const CONFIG = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: { Fleet: 'fleet', Earnings: 'earnings', Alerts: 'alerts', Settings: 'settings' },
    },
    MachineDetail: 'machine/:machineId',
    Attention: 'attention',
  },
};

/**
 * Creates the mapping from `rackyield://` links to screens. The link that launched the app opens
 * once, and not again when the navigator remounts for Demo Mode or after an error.
 * @returns {import('@react-navigation/native').LinkingOptions<object>}
 */
export function createLinking() {
  let hasOpenedInitialUrl = false;
  return {
    prefixes: [LINK_PREFIX],
    config: CONFIG,
    getInitialURL() {
      if (hasOpenedInitialUrl) return null;
      hasOpenedInitialUrl = true;
      return Linking.getInitialURL();
    },
  };
}
