import { act, screen } from '@testing-library/react-native';
import { renderPlayer } from '../../../../dev/testing/playerScreen';
import {
  performGesture,
  pressButton,
  pressControl,
} from '../../../../dev/testing/screenActions';

async function renderVideoPlayer(fields) {
  const player = await renderPlayer({ mediaType: 'video', ...fields });
  return { player, video: player.services.video };
}

test('the video opens paused at the stored playhead', async () => {
  const { video } = await renderVideoPlayer({ playheadMs: 1200 });

  expect(video.props.isPlaying).toBe(false);
  expect(video.seekTo).toHaveBeenLastCalledWith(1200);
});

test('the video follows a seek', async () => {
  const { video } = await renderVideoPlayer();

  await performGesture('waveform-tap', [{ x: 250 }]);

  expect(video.seekTo).toHaveBeenLastCalledWith(2500);
});

test('the video plays at the speed chosen in the Speed and pitch sheet', async () => {
  const { video } = await renderVideoPlayer();
  await pressButton('Play');

  await pressButton('Speed 1.00×, pitch 0');
  await pressControl('radio', '0.5×');

  expect(video.props).toMatchObject({ isPlaying: true, rate: 0.5 });
});

test('the video seeks once for each loop wrap', async () => {
  const { player, video } = await renderVideoPlayer({
    selection: { startMs: 0, endMs: 1000 },
    loopEnabled: true,
  });
  video.seekTo.mockClear();

  await pressButton('Play');
  await player.advanceAudio(2500);

  expect(video.seekTo).toHaveBeenCalledTimes(2);
});

test('a video that has drifted seeks to the audio position', async () => {
  const { player, video } = await renderVideoPlayer();
  await pressButton('Play');
  await player.advanceAudio(2000);
  jest.spyOn(Date, 'now').mockReturnValueOnce(Date.now() + 2000);

  video.props.onProgress(1500);

  expect(video.seekTo.mock.lastCall[0]).toBeGreaterThan(1900);
});

test('a video that fails is replaced by a notice', async () => {
  const { video } = await renderVideoPlayer();

  act(() => video.props.onError());

  expect(screen.getByText('The video can’t be shown')).toBeOnTheScreen();
});
