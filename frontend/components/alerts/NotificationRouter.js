import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSession } from '@/hooks/app/useRuntime';
import { acknowledgeOutages } from '@/runtime/alerts/acknowledgeOutages';

/**
 * Acknowledges the outages of a tapped notification, and opens its machine, or Fleet if it names
 * none.
 */
export default function NotificationRouter() {
  const navigation = useNavigation();
  const session = useSession();
  const { pushGateway, localNotifier } = session.services;

  useEffect(() => {
    function handleOpen({ machineId, machineIds = [], isMachineListTruncated }) {
      if (machineIds.length > 0)
        acknowledgeOutages(session, isMachineListTruncated ? null : machineIds);
      if (machineId) navigation.navigate('MachineDetail', { machineId });
      else navigation.navigate('Tabs', { screen: 'Fleet' }, { pop: true });
    }
    const stopFunctions = [pushGateway.onOpen(handleOpen), localNotifier.onOpen(handleOpen)];
    return () => stopFunctions.forEach((stop) => stop());
  }, [navigation, pushGateway, localNotifier, session]);

  return null;
}
