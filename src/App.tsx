import { useEffect, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { SheetProvider } from '@/components/sheet/SheetProvider';
import { showToast, Toasts } from '@/components/Toasts';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Runtime } from '@/state/createRuntime';
import { RuntimeContext, useAppState, useUserId } from '@/state/RuntimeContext';
import { useIsDark } from '@/theme/colors';

function AccountScreens(): ReactElement {
  const userId = useUserId();
  const refusal = useAppState((state) => state.refusal);
  useEffect(() => {
    if (refusal) showToast(refusal.message, { isError: true });
  }, [refusal]);

  // The key discards every screen and sheet of the previous account.
  return (
    <SheetProvider key={userId}>
      <RootNavigator />
    </SheetProvider>
  );
}

type Props = {
  runtime: Runtime;
  /** Called once the app can replace the splash screen. */
  onReady?: () => void;
};

export function App({ runtime, onReady }: Props): ReactElement {
  useEffect(() => {
    onReady?.();
  }, [onReady]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
        <RuntimeContext value={runtime}>
          <ErrorBoundary>
            <AccountScreens />
          </ErrorBoundary>
        </RuntimeContext>
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
