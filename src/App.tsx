import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AutosaveNotice } from './components/AutosaveNotice';
import { AppNavigator } from './navigation/AppNavigator';
import { ErrorScreen } from './screens/Start/ErrorScreen';
import { StoresProvider } from './screens/Start/StoresProvider';
import type { Services } from './services';
import {
  useAutosaveStore,
  useJobStore,
  usePlaybackStore,
  useSettingsStore,
} from './state/StoresContext';
import { useAppStateChange } from './state/useAppStateChange';
import { useKeepAwake } from './state/useKeepAwake';
import { AppThemeProvider } from './theme/AppThemeProvider';

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoresProvider services={services}>
          <AppContent />
        </StoresProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent() {
  const themeSetting = useSettingsStore(state => state.theme);
  const flushEdits = useAutosaveStore(state => state.flushEdits);
  const isPlaying = usePlaybackStore(state => state.isPlaying);
  const isJobRunning = useJobStore(state =>
    state.jobs.some(job => job.status === 'running'),
  );

  useKeepAwake(isPlaying || isJobRunning);
  useAppStateChange('background', flushEdits);

  return (
    <AppThemeProvider setting={themeSetting}>
      <ErrorBoundary FallbackComponent={UnexpectedErrorScreen}>
        <AppNavigator />
        <AutosaveNotice />
      </ErrorBoundary>
    </AppThemeProvider>
  );
}

function UnexpectedErrorScreen({
  resetErrorBoundary,
}: {
  resetErrorBoundary(): void;
}) {
  return (
    <ErrorScreen
      title="Something went wrong"
      description="Your projects are safe. Go back to your library to carry on."
      actionLabel="Back to library"
      onAction={resetErrorBoundary}
    />
  );
}
