import { LINK_PREFIX } from '@/domain/links';

/** Maps `rackyield://` links to screens. A linked screen opens above the tabs, so Back works. */
export const linking = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Fleet: 'fleet', Earnings: 'earnings', Alerts: 'alerts', Settings: 'settings' },
      },
      MachineDetail: 'machine/:machineId',
      Attention: 'attention',
    },
  },
};
