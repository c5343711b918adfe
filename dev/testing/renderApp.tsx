import { act, render, userEvent, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { App } from '../../src/App';
import type { TestServices } from './testServices';

const appStateListeners = new Set<(status: AppStateStatus) => void>();

// React Native's Jest preset discards these listeners.
jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

/** Renders the whole app, and resolves once its splash screen is hidden. */
export async function renderApp(services: TestServices) {
  const { unmount } = render(<App services={services} />);
  await waitFor(() =>
    expect(services.device.isSplashScreenVisible).toBe(false),
  );
  return { user: userEvent.setup(), unmount };
}

/** Simulates the app moving to the background or the foreground. */
export function changeAppState(status: AppStateStatus): Promise<void> {
  return act(async () =>
    appStateListeners.forEach(listener => listener(status)),
  );
}
