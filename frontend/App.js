import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import RecoveryScreen from '@/components/app/RecoveryScreen';
import ThemeProvider from '@/components/app/ThemeProvider';
import { DemoContext } from '@/hooks/app/RuntimeContext';
import { useRuntimeLoader } from '@/hooks/app/useRuntimeLoader';
import { createLinking } from '@/navigation/linking';
import RuntimeRoot from '@/navigation/RuntimeRoot';
import { startDemo } from '@/runtime/app/startDemo';
import { fontAssets } from '@/styles/fonts';
import { layout } from '@/styles/layout';

/**
 * The app. It draws as soon as storage and fonts are read, without waiting for the network.
 * @param {object} props
 * @param {import('@/services/interfaces').Services} props.services
 * @param {() => Promise<object>} [props.sharedLoader] The runtime loader of the background tasks,
 *   in a process that has any.
 */
export default function App({ services, sharedLoader }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { runtime, error, retryLoad } = useRuntimeLoader(services, sharedLoader);
  const [demo, setDemo] = useState(null);
  const [linking] = useState(createLinking);
  const isReady = Boolean((areFontsLoaded || fontError) && (runtime || error));

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  useEffect(() => () => void demo?.stop(), [demo]);

  if (!isReady) return null;
  const demoMode = {
    isDemo: demo !== null,
    enterDemo: async () => setDemo(await startDemo(services)),
    exitDemo: () => setDemo(null),
  };
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {runtime ? (
          <DemoContext value={demoMode}>
            <RuntimeRoot
              key={demo ? 'demo' : 'own'}
              runtime={demo?.runtime ?? runtime}
              linking={linking}
            />
          </DemoContext>
        ) : (
          <ThemeProvider preference="system">
            <RecoveryScreen reason="storage" onRetry={retryLoad} />
          </ThemeProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
