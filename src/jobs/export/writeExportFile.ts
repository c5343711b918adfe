import {
  isIdentityStretch,
  renderMixdown,
} from '../../audio/export/renderMixdown';
import { createWavWriter, openWavReader, WavFileError } from '../../audio/wav';
import { throwIfAborted } from '../../domain/errors';
import type { ExportRequest } from '../../domain/exportJob';
import type { Services } from '../../services';
import type { FileSystem } from '../../services/fileSystem';
import type { ExportFile, ExportTiming } from './exportPlan';
import type { JobControl } from '../job';
import { UnreadableInputError, type MixInput } from '../mixInputs';
import { resolveUri } from '../storage/projectFiles';
import { yieldThread } from '../yieldThread';

/** The rest of an M4A file's progress is its encoding, which reports none. */
const M4A_RENDERING_FRACTION = 0.85;

export interface ExportFileTask {
  request: ExportRequest;
  timing: ExportTiming;
  file: ExportFile;
  outputDirectory: string;
}

/** Returns false if a stored file already holds exactly the samples to export. */
export function requiresRendering({
  request,
  timing,
  file: { inputs },
}: ExportFileTask): boolean {
  return (
    request.loopOnly ||
    !isIdentityStretch(timing.stretch) ||
    inputs.length > 1 ||
    inputs[0].gain !== 1
  );
}

/** Returns the path of the written file. */
export async function writeExportFile(
  { fileSystem, offlineStretcher, m4aEncoder }: Services,
  task: ExportFileTask,
  { signal, onProgress }: JobControl,
): Promise<string> {
  const { request, timing, file, outputDirectory } = task;
  const outputPath = `${outputDirectory}/${file.name}`;
  const isWav = request.format === 'wav';
  const tracks = await Promise.all(
    file.inputs.map(input => openInput(fileSystem, input)),
  );
  throwIfAborted(signal);

  if (requiresRendering(task)) {
    const wavPath = isWav ? outputPath : `${outputDirectory}/unencoded.wav`;
    const writer = await createWavWriter(fileSystem, wavPath);
    await renderMixdown(writer, offlineStretcher, {
      ...timing,
      mix: { tracks, clicks: [] },
      signal,
      yieldThread: () => yieldThread(fileSystem, wavPath),
      onProgress: progress =>
        onProgress(isWav ? progress : progress * M4A_RENDERING_FRACTION),
    });
    if (!isWav) {
      await m4aEncoder.encodeM4a(wavPath, outputPath);
      await fileSystem.removePath(wavPath);
    }
  } else {
    const storedPath = resolveUri(fileSystem, file.inputs[0].uri);
    await (isWav
      ? fileSystem.copyFile(storedPath, outputPath)
      : m4aEncoder.encodeM4a(storedPath, outputPath));
  }
  onProgress(1);
  throwIfAborted(signal);
  return outputPath;
}

async function openInput(fileSystem: FileSystem, input: MixInput) {
  try {
    const path = resolveUri(fileSystem, input.uri);
    return { reader: await openWavReader(fileSystem, path), gain: input.gain };
  } catch (error) {
    throw error instanceof WavFileError
      ? new UnreadableInputError(input.track)
      : error;
  }
}
