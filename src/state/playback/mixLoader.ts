import type { MixTrack } from '../../audio/mixer/sumTracks';
import { CHANNEL_COUNT } from '../../audio/pcm';
import { createBufferedReader } from '../../audio/playback/bufferedReader';
import { openWavReader, type FrameReader } from '../../audio/wav';
import type { UserError } from '../../domain/errors';
import { UnreadableInputError, type MixInput } from '../../jobs/mixInputs';
import { resolveUri } from '../../jobs/storage/projectFiles';
import type { FileSystem } from '../../services/fileSystem';

const SILENT_READER: FrameReader = {
  readFrames: async (_startFrame, frameCount) =>
    new Int16Array(frameCount * CHANNEL_COUNT),
};

interface InputFile extends FrameReader {
  /** The result of the last attempt to open the file. */
  error: UserError | null;
  reopenFile(): void;
}

/** Keeps the files of the current mix open. One that fails to open plays as silence. */
export interface MixLoader {
  /** Opens the new inputs in the background, and releases those no longer listed. */
  loadInputs(inputs: readonly MixInput[]): MixTrack[];
  retryFailedInputs(): void;
  /** Returns the error of the first input that failed to open. */
  getError(): UserError | null;
  hasReadableInput(): boolean;
}

export function createMixLoader(
  fileSystem: FileSystem,
  onOpenSettled: () => void,
): MixLoader {
  let files = new Map<string, InputFile>();

  function openFile({ track, uri }: MixInput): InputFile {
    async function openReader(): Promise<FrameReader> {
      const path = resolveUri(fileSystem, uri);
      const reader = await openWavReader(fileSystem, path).catch(() => null);
      file.error = reader === null ? new UnreadableInputError(track) : null;
      onOpenSettled();
      return reader ?? SILENT_READER;
    }

    let bufferedReader = createBufferedReader(openReader());
    const file: InputFile = {
      error: null,
      readFrames: (startFrame, frameCount) =>
        bufferedReader.readFrames(startFrame, frameCount),
      reopenFile() {
        bufferedReader = createBufferedReader(openReader());
      },
    };
    return file;
  }

  const listFailedFiles = () =>
    Array.from(files.values()).filter(({ error }) => error !== null);

  return {
    loadInputs(inputs) {
      const previousFiles = files;
      files = new Map();
      return inputs.map(input => {
        const file = previousFiles.get(input.uri) ?? openFile(input);
        files.set(input.uri, file);
        return { reader: file, gain: input.gain };
      });
    },
    retryFailedInputs: () =>
      listFailedFiles().forEach(file => file.reopenFile()),
    getError: () => listFailedFiles()[0]?.error ?? null,
    hasReadableInput: () => listFailedFiles().length < files.size,
  };
}
