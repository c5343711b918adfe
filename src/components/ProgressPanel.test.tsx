import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';
import { DARK_THEME } from '../theme/themes';
import { ProgressPanel } from './ProgressPanel';

beforeEach(() => jest.useFakeTimers());

test.each([
  ['ignores the second tap of a double tap', 250, 0],
  ['accepts a later tap', 500, 1],
])('Cancel %s', (_name, delayMs, expectedCallCount) => {
  const onCancel = jest.fn();
  render(
    <ThemeProvider theme={DARK_THEME}>
      <ProgressPanel title="Separating" progress={0} onCancel={onCancel} />
    </ThemeProvider>,
  );
  act(() => jest.advanceTimersByTime(delayMs));

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onCancel).toHaveBeenCalledTimes(expectedCallCount);
});
