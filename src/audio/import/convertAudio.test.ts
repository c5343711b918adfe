import { range } from 'es-toolkit';
import {
  createSine,
  measureRms,
  measureToneLevel,
  sliceSignal,
} from '../../../dev/testing';
import {
  measureErrorDb,
  measureMaxDifference,
  measurePeak,
} from '../../../dev/testing/audio';
import { INT16_FULL_SCALE, SAMPLE_RATE } from '../pcm';
import { createAudioConverter } from './convertAudio';

function convertChannels(channels, sampleRate = SAMPLE_RATE) {
  const { blockCount, convertBlock } = createAudioConverter({
    sampleRate,
    channels,
  });
  const samples = Float32Array.from(
    range(blockCount).flatMap(index => Array.from(convertBlock(index))),
    sample => sample / INT16_FULL_SCALE,
  );
  return {
    left: samples.filter((_, index) => index % 2 === 0),
    right: samples.filter((_, index) => index % 2 === 1),
  };
}

const trimEdges = signal => sliceSignal(signal, 10, 990);

test('reproduces 16-bit stereo exactly', () => {
  const left = Float32Array.of(-1, 32767 / 32768, 1 / 32768);
  const right = Float32Array.of(0.5, -0.25, 0);

  expect(convertChannels([left, right])).toEqual({ left, right });
});

test('clips samples beyond full scale', () => {
  const { left } = convertChannels([Float32Array.of(1.4, -1.4)]);

  expect(left).toEqual(Float32Array.of(32767 / 32768, -1));
});

test('copies mono to both channels', () => {
  const mono = Float32Array.of(0.5, -0.25);

  expect(convertChannels([mono])).toEqual({ left: mono, right: mono });
});

test.each([
  [8000, 2500],
  [11025, 3500],
  [22050, 7000],
  [32000, 10000],
  [44056, 10000],
  [48000, 1000],
  [48000, 15000],
  [88200, 15000],
  [96000, 15000],
  [192000, 15000],
])(
  'from %d Hz, a %d Hz sine has an error below -55 dB',
  (sampleRate, frequency) => {
    const expected = trimEdges(createSine({ frequency }));

    const { left, right } = convertChannels(
      [createSine({ frequency, sampleRate })],
      sampleRate,
    );

    expect(left).toHaveLength(SAMPLE_RATE);
    expect(measureErrorDb(trimEdges(left), expected)).toBeLessThan(-55);
    expect(measureErrorDb(trimEdges(right), expected)).toBeLessThan(-55);
  },
);

test.each([8000, 48000, 384000])(
  'from %d Hz, a full-scale channel leaves the other silent',
  sampleRate => {
    const sine = createSine({ amplitude: 1, sampleRate });
    const silence = new Float32Array(sine.length);

    expect(
      measurePeak(convertChannels([sine, silence], sampleRate).right),
    ).toBe(0);
    expect(measurePeak(convertChannels([silence, sine], sampleRate).left)).toBe(
      0,
    );
  },
);

test('resampled mono differs between the channels only by rounding', () => {
  const sine = createSine({ amplitude: 1, sampleRate: 48000 });

  const { left, right } = convertChannels([sine], 48000);

  expect(measureMaxDifference(left, right)).toBeLessThanOrEqual(
    1 / INT16_FULL_SCALE,
  );
});

test.each([1.4, 100])('resampling clips samples of magnitude %d', magnitude => {
  const channels = [magnitude, -magnitude].map(sample =>
    new Float32Array(200).fill(sample),
  );

  const { left, right } = convertChannels(channels, 48000);

  expect([left[100], right[100]]).toEqual([32767 / 32768, -1]);
});

test('ultrasound does not alias into the audible band', () => {
  const ultrasound = createSine({ frequency: 35000, sampleRate: 96000 });

  const { left } = convertChannels([ultrasound], 96000);

  expect(measureRms(trimEdges(left)) / measureRms(createSine())).toBeLessThan(
    1e-3,
  );
});

test('5.1 keeps the centre on both sides and each surround on its own', () => {
  const frequencies = [200, 300, 400, 50, 600, 700];
  const listAudibleTones = signal =>
    frequencies.filter(frequency => measureToneLevel(signal, frequency) > 0.1);

  const { left, right } = convertChannels(
    frequencies.map(frequency => createSine({ frequency })),
  );

  expect(listAudibleTones(left)).toEqual([200, 400, 600]);
  expect(listAudibleTones(right)).toEqual([300, 400, 700]);
});

test.each([3, 4, 5, 6, 7, 8, 12])(
  '%d identical channels keep their level',
  channelCount => {
    const channel = Float32Array.of(0.75);

    expect(convertChannels(Array(channelCount).fill(channel))).toEqual({
      left: channel,
      right: channel,
    });
  },
);
