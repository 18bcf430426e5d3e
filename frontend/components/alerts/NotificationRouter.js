import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from '@/hooks/app/useRuntime';

/** Opens the machine of a tapped notification, or Fleet if it names none. */
export default function NotificationRouter() {
  const navigation = useNavigation();
  const { pushGateway, localNotifier } = useRuntime().services;

  useEffect(() => {
    function openScreen({ machineId }) {
      if (machineId) navigation.navigate('MachineDetail', { machineId });
      else navigation.navigate('Tabs', { screen: 'Fleet' }, { pop: true });
    }
    const stopFunctions = [pushGateway.onOpen(openScreen), localNotifier.onOpen(openScreen)];
    return () => stopFunctions.forEach((stop) => stop());
  }, [navigation, pushGateway, localNotifier]);

  return null;
}
