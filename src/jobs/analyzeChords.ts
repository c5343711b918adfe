import { throwIfAborted } from '../domain/errors';
import { analyzeAudio } from './analyzeAudio';
import { detectFullDisk } from './storage/freeSpace';
import type { JobContext, JobControl } from './job';
import { prepareMixture } from './import/prepareMixture';

/** Detects a project's beats, chords and key, and replaces the stored ones on success. */
export async function analyzeChords(
  context: JobContext,
  projectId: string,
  control: JobControl,
): Promise<void> {
  const { services, repository } = context;
  const mixturePath = await prepareMixture(context, projectId, control.signal);
  const analysis = await analyzeAudio(services, mixturePath, control);
  throwIfAborted(control.signal);
  await detectFullDisk(services.fileSystem, () =>
    repository.saveAnalysis(projectId, analysis),
  );
}
