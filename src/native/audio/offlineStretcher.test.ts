import { createRamp, measureMaxDifference } from '../../../dev/testing/audio';
import { FakeOfflineAudioContext } from '../../../dev/testing/audioApi';
import { createOfflineStretcher } from './offlineStretcher';

const DURATION_MS = 2000;

test.each([
  [1, 3],
  [0.3, 0],
  [0.25, 12],
  [1.5, -12],
])(
  'at speed %f and pitch %i, the output spans the whole input with no latency',
  async (speed, pitchSemitones) => {
    const stretcher = createOfflineStretcher(FakeOfflineAudioContext);
    const ramp = createRamp(DURATION_MS);

    const { left } = await stretcher.stretchAudio(
      { left: ramp, right: ramp },
      { speed, pitchSemitones },
    );

    const expected = createRamp(DURATION_MS / speed);
    expect(left).toHaveLength(expected.length);
    expect(measureMaxDifference(left, expected) * DURATION_MS).toBeLessThan(1);
  },
);
