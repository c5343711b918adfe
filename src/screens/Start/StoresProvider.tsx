import {
  useCallback,
  useDeferredValue,
  useEffect,
  type ReactNode,
} from 'react';
import type { Services } from '../../services';
import { loadStores, type Stores } from '../../state/stores';
import { StoresContext } from '../../state/StoresContext';
import { useAsyncValue } from '../../state/useAsyncValue';
import { AppThemeProvider } from '../../theme/AppThemeProvider';
import { ErrorScreen } from './ErrorScreen';
import { LoadingScreen } from './LoadingScreen';

const storesByServices = new WeakMap<Services, Promise<Stores>>();

/**
 * Android remounts the app when it recreates the Activity, while playback and jobs go on.
 * A second start-up would delete the files of those jobs.
 */
function loadStoresOnce(services: Services): Promise<Stores> {
  const stores = storesByServices.get(services) ?? loadStores(services);
  storesByServices.set(services, stores);
  stores.catch(() => storesByServices.delete(services));
  return stores;
}

interface StoresProviderProps {
  services: Services;
  children: ReactNode;
}

/** Loads the stores, and shows the start-up screens until `children` can render. */
export function StoresProvider({ services, children }: StoresProviderProps) {
  const [result, reloadStores] = useAsyncValue(
    useCallback(() => loadStoresOnce(services), [services]),
  );
  // React divides a deferred render into slices, and the first one also loads most modules.
  const stores = useDeferredValue(result);
  const isLoading = stores.status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      services.device.hideSplashScreen();
    }
  }, [isLoading, services]);

  if (stores.status === 'ready') {
    return <StoresContext value={stores.value}>{children}</StoresContext>;
  }
  return (
    <AppThemeProvider setting="dark">
      {isLoading ? (
        <LoadingScreen />
      ) : (
        <ErrorScreen
          title="Your library can’t be opened"
          description="Nothing has been deleted. Check that the phone has free storage and that Partwise is up to date, then try again."
          onAction={reloadStores}
        />
      )}
    </AppThemeProvider>
  );
}
