import type { MixTrack } from '../../audio/mixer/sumTracks';
import { CHANNEL_COUNT } from '../../audio/pcm';
import { createBufferedReader } from '../../audio/playback/bufferedReader';
import { openWavReader, type FrameReader } from '../../audio/wav';
import type { UserError } from '../../domain/errors';
import {
  createUnreadableInputError,
  type MixInput,
} from '../../jobs/mixInputs';
import { resolveUri } from '../../jobs/projectFiles';
import type { FileSystem } from '../../services/fileSystem';

const SILENT_READER: FrameReader = {
  readFrames: async (_startFrame, frameCount) =>
    new Int16Array(frameCount * CHANNEL_COUNT),
};

interface OpenInput {
  reader: FrameReader;
  error: UserError | null;
}

/** Keeps the files of the current mix open. One that fails to open plays as silence. */
export interface MixLoader {
  /** Opens the new inputs in the background, and releases those no longer listed. */
  loadInputs(inputs: readonly MixInput[]): MixTrack[];
  /** Returns the error of the first input that failed to open. */
  getError(): UserError | null;
  hasReadableInput(): boolean;
}

export function createMixLoader(
  fileSystem: FileSystem,
  onOpenFailure: () => void,
): MixLoader {
  let openInputs = new Map<string, OpenInput>();

  function openInput(input: MixInput): OpenInput {
    const file = openWavReader(
      fileSystem,
      resolveUri(fileSystem, input.uri),
    ).catch(() => {
      result.error = createUnreadableInputError(input);
      onOpenFailure();
      return SILENT_READER;
    });
    const result: OpenInput = {
      reader: createBufferedReader({
        readFrames: async (startFrame, frameCount) =>
          (await file).readFrames(startFrame, frameCount),
      }),
      error: null,
    };
    return result;
  }

  const listErrors = () =>
    Array.from(openInputs.values(), ({ error }) => error);

  return {
    loadInputs(inputs) {
      const previousInputs = openInputs;
      openInputs = new Map();
      return inputs.map(input => {
        const key = input.track?.id ?? input.uri;
        const opened = previousInputs.get(key) ?? openInput(input);
        openInputs.set(key, opened);
        return { reader: opened.reader, gain: input.gain };
      });
    },
    getError: () => listErrors().find(error => error !== null) ?? null,
    hasReadableInput: () => listErrors().includes(null),
  };
}
