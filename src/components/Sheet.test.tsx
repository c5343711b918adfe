import { NavigationContext } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { ThemeProvider } from 'styled-components/native';
import { performGesture } from '../../dev/testing/screenActions';
import { DARK_THEME } from '../theme/themes';
import { Sheet } from './Sheet';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));

/** Drags a sheet down, and returns its navigation object once the panel is at rest. */
async function dragSheet(translationY, endState) {
  const navigation = { isFocused: () => true, goBack: jest.fn() };
  render(
    <GestureHandlerRootView>
      <ThemeProvider theme={DARK_THEME}>
        <NavigationContext value={navigation}>
          <Sheet title="Loops" />
        </NavigationContext>
      </ThemeProvider>
    </GestureHandlerRootView>,
  );
  await performGesture(
    'sheet-drag',
    [{ translationY: 0 }, { translationY, velocityY: 0 }],
    endState,
  );
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return navigation;
}

function expectPanelOffset(translateY) {
  expect(screen.getByTestId('sheet-panel')).toHaveAnimatedStyle({
    transform: [{ translateY }],
  });
}

test('a long drag closes the sheet and slides its panel out of view', async () => {
  const { goBack } = await dragSheet(200, State.END);

  expect(goBack).toHaveBeenCalledTimes(1);
  expectPanelOffset(Dimensions.get('window').height);
});

test.each([
  ['short', 40, State.END],
  ['cancelled', 200, State.CANCELLED],
])('a %s drag leaves the sheet open', async (_name, translationY, endState) => {
  const { goBack } = await dragSheet(translationY, endState);

  expect(goBack).not.toHaveBeenCalled();
  expectPanelOffset(0);
});
