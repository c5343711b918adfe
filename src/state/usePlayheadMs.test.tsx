import { renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { StoresContext } from './StoresContext';
import { usePlayheadMs } from './usePlayheadMs';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Renders the hook, then reports two seconds of playback at half speed, up to 1000 ms. */
function renderPlayhead() {
  const playback = createStore(() => ({
    isPlaying: true,
    isCountingIn: false,
    positionMs: 0,
    rate: 0.5,
  }));
  const stores = { playback };
  const { result } = renderHook(usePlayheadMs, {
    wrapper: ({ children }) => (
      <StoresContext value={stores}>{children}</StoresContext>
    ),
  });
  for (let positionMs = 50; positionMs <= 1000; positionMs += 50) {
    jest.advanceTimersByTime(100);
    playback.setState({ positionMs });
  }
  return { playback, playheadMs: result.current };
}

test('the playhead advances at the playback rate between reports', () => {
  const { playheadMs } = renderPlayhead();

  jest.advanceTimersByTime(80);

  expect(Math.abs(playheadMs.get() - 1040)).toBeLessThan(15);
});

test('the playhead jumps at a loop wrap', () => {
  const { playback, playheadMs } = renderPlayhead();

  playback.setState({ positionMs: 200 });
  jest.advanceTimersByTime(40);

  expect(Math.abs(playheadMs.get() - 220)).toBeLessThan(15);
});

test.each([{ isPlaying: false }, { isCountingIn: true }])(
  'the playhead stops at the reported position after %j',
  changes => {
    const { playback, playheadMs } = renderPlayhead();

    playback.setState(changes);
    jest.advanceTimersByTime(500);

    expect(playheadMs.get()).toBe(1000);
  },
);
