import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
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

/** Activates a gesture with the first event, updates it with the rest, and ends it. */
export function performGesture(
  testId: string,
  events: object[],
  endState: State = State.END,
) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...events[0], state: State.BEGAN },
      ...events.map(event => ({ ...event, state: State.ACTIVE })),
      { ...events.at(-1), state: endState },
    ]),
  );
}

export function performAccessibilityAction(
  label: string | RegExp,
  actionName: string,
) {
  return act(async () =>
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );
}
