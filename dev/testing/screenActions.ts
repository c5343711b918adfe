import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import type { TestServices } from './testServices';

/** Waits for an enabled control, and presses it. */
export async function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  await userEvent.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Renders the app, and opens the Player from the library row of `title`. */
export async function openProject(services: TestServices, title = 'Test Song') {
  const app = await renderApp(services);
  await pressButton(new RegExp(`^${title},`));
  await screen.findByRole('button', { name: 'Play' });
  return app;
}
