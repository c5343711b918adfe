import { createAudioConverter } from '../../audio/import/convertAudio';
import type { MediaInfo } from '../../audio/probe/mediaInfo';
import { UnreadableFileError } from '../../audio/probe/unreadableFileError';
import { getMemoryBudgetBytes } from '../../audio/memoryBudget';
import {
  convertFramesToMs,
  convertMsToFrames,
  SAMPLE_RATE,
} from '../../audio/pcm';
import { createPeakMeter } from '../../audio/peaks';
import {
  MAX_POOL_MEMORY_BYTES,
  releaseIdleInterpreters,
} from '../../audio/separation/interpreterPool';
import { createWavWriter, getWavFileSize } from '../../audio/wav';
import { throwIfAborted, UserError } from '../../domain/errors';
import { formatTime } from '../../format/time';
import type { Services } from '../../services';
import type { DecodedAudio } from '../../services/audioDecoder';
import { requireFreeSpace } from '../storage/freeSpace';
import type { JobControl } from '../job';
import {
  getMixtureUri,
  getPeaksUri,
  resolveUri,
} from '../storage/projectFiles';

/** The phone's decoder holds two float32 copies of the whole file. */
const DECODER_BYTES_PER_SAMPLE = 2 * Float32Array.BYTES_PER_ELEMENT;
/** The decoder reports no progress, so its share of the time is fixed. */
const DECODED_PERCENT = 25;

export type ImportServices = Pick<
  Services,
  | 'fileSystem'
  | 'audioDecoder'
  | 'thumbnailGenerator'
  | 'device'
  | 'modelRuntime'
>;

interface Source {
  projectId: string;
  /** Its extension must be `media.container`. */
  path: string;
  media: MediaInfo;
  /** A source of this duration or more is refused. */
  durationLimitMs: number;
}

/** Decodes a project's source file, and writes its mixture and waveform peaks. */
export async function decodeSource(
  services: ImportServices,
  source: Source,
  { signal, onProgress }: JobControl,
): Promise<{ durationMs: number; peaks: Uint8Array }> {
  const { fileSystem } = services;
  await checkLimits(services, source);
  throwIfAborted(signal);

  const { frameCount, blockCount, convertBlock } = createAudioConverter(
    await decodeFile(services, source),
  );
  const durationMs = Math.max(Math.round(convertFramesToMs(frameCount)), 1);
  // A file can misstate its length.
  requireDuration(durationMs, source.durationLimitMs);

  const writer = await createWavWriter(
    fileSystem,
    resolveUri(fileSystem, getMixtureUri(source.projectId)),
  );
  const peakMeter = createPeakMeter(frameCount);
  let reportedPercent = 0;
  for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
    throwIfAborted(signal);
    const samples = convertBlock(blockIndex);
    peakMeter.addFrames(samples);
    await writer.appendFrames(samples);

    const percent =
      DECODED_PERCENT +
      Math.floor(((100 - DECODED_PERCENT) * (blockIndex + 1)) / blockCount);
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress(percent / 100);
    }
  }

  const peaks = peakMeter.getPeaks();
  await fileSystem.writeFile(
    resolveUri(fileSystem, getPeaksUri(source.projectId)),
    peaks,
  );
  await writer.finalizeFile();
  return { durationMs, peaks };
}

/** Refuses, before decoding, a file that exceeds the duration, memory or storage limit. */
async function checkLimits(
  { audioDecoder, device, fileSystem, modelRuntime }: ImportServices,
  source: Source,
): Promise<void> {
  const { path, media } = source;
  // For raw AAC the decoder extrapolates from the first frames, which may be silent.
  const decoderDurationMs =
    media.container === 'aac'
      ? 0
      : await runDecoder(media, audioDecoder.getDurationMs(path));
  const durationMs = Math.max(decoderDurationMs, media.headerDurationMs);
  requireDuration(durationMs, source.durationLimitMs);

  const sampleCount =
    (durationMs / 1000) * media.sampleRate * media.channelCount;
  const spareMemoryBytes =
    (await getMemoryBudgetBytes(device)) -
    sampleCount * DECODER_BYTES_PER_SAMPLE;
  if (spareMemoryBytes < 0) {
    throw new UserError(
      'Not enough memory',
      'This phone can’t open a file this large. Try a shorter one, or a stereo copy at 44.1 kHz.',
    );
  }
  if (spareMemoryBytes < MAX_POOL_MEMORY_BYTES) {
    releaseIdleInterpreters(modelRuntime);
  }
  await requireFreeSpace(
    fileSystem,
    getWavFileSize(convertMsToFrames(durationMs)),
  );
}

export function requireDuration(
  durationMs: number,
  durationLimitMs: number,
): void {
  if (durationMs >= durationLimitMs) {
    throw new UserError(
      'This file is longer than 20 minutes',
      `It lasts ${formatTime(durationMs)}. Trim it and import it again.`,
    );
  }
}

async function decodeFile(
  { audioDecoder }: ImportServices,
  { path, media }: Source,
): Promise<DecodedAudio> {
  // The phone resamples these two with FFmpeg, and the others with audible aliasing.
  const hasCleanResampler = ['mp4', 'aac'].includes(media.container);
  const audio = await runDecoder(
    media,
    audioDecoder.decodeFile(path, hasCleanResampler ? SAMPLE_RATE : undefined),
  );
  if (audio.channels.length === 0 || audio.channels[0].length === 0) {
    throw new UnreadableFileError('damaged');
  }
  return audio;
}

function runDecoder<T>(media: MediaInfo, call: Promise<T>): Promise<T> {
  return call.catch(cause => {
    throw Object.assign(new UnreadableFileError(media.decodeFailureCause), {
      cause,
    });
  });
}
