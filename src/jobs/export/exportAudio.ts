import { getStretchedFrameCount } from '../../audio/export/stretchRange';
import { getWavFileSize } from '../../audio/wav';
import type {
  ExportFormat,
  ExportJob,
  ExportRequest,
} from '../../domain/exportJob';
import { createId } from '../../domain/id';
import type { Services } from '../../services';
import {
  estimateExportSize,
  getExportTiming,
  listExportFiles,
} from './exportPlan';
import { detectFullDisk, requireFreeSpace } from '../storage/freeSpace';
import type { JobContext, JobControl } from '../job';
import {
  EXPORTS_URI,
  getProjectExportsUri,
  resolveCacheUri,
} from '../storage/projectFiles';
import {
  requiresRendering,
  writeExportFile,
  type ExportFileTask,
} from './writeExportFile';

const MIME_TYPES: Record<ExportFormat, string> = {
  wav: 'audio/wav',
  m4a: 'audio/mp4',
};

/**
 * Renders the stored state of a project and opens the share sheet. The files remain until
 * the next export or launch, because the receiving app may read them after the sheet closes.
 */
export async function exportAudio(
  { services, repository }: JobContext,
  request: ExportRequest,
  control: JobControl,
): Promise<void> {
  const { fileSystem, shareSheet } = services;
  const [project, loops, tracks] = await Promise.all([
    repository.getProject(request.projectId),
    repository.listLoops(request.projectId),
    repository.listTracks(request.projectId),
  ]);

  const id = createId();
  const outputUri = `${getProjectExportsUri(project.id)}/${id}`;
  const outputDirectory = resolveCacheUri(fileSystem, outputUri);
  const timing = getExportTiming(request, project, loops);
  const tasks = listExportFiles(request, project, loops, tracks).map(file => ({
    request,
    timing,
    file,
    outputDirectory,
  }));

  await fileSystem.removePath(resolveCacheUri(fileSystem, EXPORTS_URI));
  await requireFreeSpace(
    fileSystem,
    estimateExportSize(request, project, loops) +
      Math.max(...tasks.map(getTemporaryFileSize)),
  );

  const job: ExportJob = {
    ...request,
    id,
    status: 'rendering',
    outputUri: null,
  };
  try {
    const paths = await detectFullDisk(fileSystem, async () => {
      await repository.saveExportJob(job);
      await fileSystem.makeDirectory(outputDirectory);
      const writtenPaths = await writeExportFiles(services, tasks, control);
      await repository.saveExportJob({ ...job, status: 'done', outputUri });
      await repository.addHistoryEntry(project.id, 'exported');
      return writtenPaths;
    });
    await shareSheet.shareFiles(paths, MIME_TYPES[request.format]);
  } catch (error) {
    // The row cannot be written on a full disk, or once the project is deleted.
    await Promise.allSettled([
      fileSystem.removePath(outputDirectory),
      repository.saveExportJob({ ...job, status: 'failed' }),
    ]);
    throw error;
  }
}

/** Returns the size of the WAV file that exists while an M4A file is encoded. */
function getTemporaryFileSize(task: ExportFileTask): number {
  const { range, stretch } = task.timing;
  return task.request.format === 'm4a' && requiresRendering(task)
    ? getWavFileSize(getStretchedFrameCount(range, stretch.speed))
    : 0;
}

async function writeExportFiles(
  services: Services,
  tasks: readonly ExportFileTask[],
  { signal, onProgress }: JobControl,
): Promise<string[]> {
  const paths: string[] = [];
  for (const task of tasks) {
    const path = await writeExportFile(services, task, {
      signal,
      onProgress: progress =>
        onProgress((paths.length + progress) / tasks.length),
    });
    paths.push(path);
  }
  return paths;
}
