import type { Project } from '../../src/domain/project';
import {
  BASE_TRACK_KINDS,
  createTrack,
  DETAIL_TRACK_KINDS,
  type SplittableKind,
  type Track,
  type TrackKind,
} from '../../src/domain/tracks';
import { importMedia } from '../../src/jobs/import/importMedia';
import {
  createTrackSetUri,
  resolveUri,
} from '../../src/jobs/storage/projectFiles';
import { createJobControl } from '../common/jobControl';
import { writePickedFile } from '../common/pickedFile';
import { sumSignals } from '../common/signalMath';
import { encodeWav } from '../common/wavEncoder';
import { createSine, measureToneLevel } from './signals';
import { createTestContext, type TestServices } from './testServices';

/** A seeded track holds a sine at its kind's frequency, with TRACK_AMPLITUDE. */
export const TRACK_FREQUENCIES: Record<TrackKind, number> = {
  vocals: 440,
  drums: 250,
  bass: 100,
  guitar: 660,
  piano: 950,
  other: 1200,
  lead_vocal: 1450,
  back_vocal: 1700,
  lead_guitar: 1950,
  acoustic_guitar: 2300,
  strings: 2550,
  synth: 2800,
  brass: 3150,
  sax: 3400,
  remaining_other: 3750,
};

const TRACK_AMPLITUDE = 0.1;

const AUDIBLE_LEVEL = TRACK_AMPLITUDE / 20;

type SeedFields = Partial<Omit<Project, 'id'>>;

/** Returns the kinds of the seeded tracks that sound in `signal`, in mixer order. */
export function detectAudibleKinds(signal: Float32Array): TrackKind[] {
  return (Object.keys(TRACK_FREQUENCIES) as TrackKind[]).filter(
    kind => measureToneLevel(signal, TRACK_FREQUENCIES[kind]) > AUDIBLE_LEVEL,
  );
}

/** Imports the sum of the six base tracks' sines, then applies `fields` to the row. */
export async function seedImportedProject(
  services: TestServices,
  { title = 'Test Song', durationMs = 3000, ...fields }: SeedFields = {},
): Promise<Project> {
  const context = await createTestContext(services);
  const file = await writePickedFile(
    services.fileSystem,
    'seed.wav',
    encodeTracks(BASE_TRACK_KINDS, durationMs),
  );
  const { id } = await importMedia(context, file, createJobControl());
  await services.fileSystem.removePath(file.path);
  await context.repository.updateProject(id, { title, ...fields });
  return context.repository.getProject(id);
}

export async function seedSeparatedProject(
  services: TestServices,
  fields: SeedFields = {},
): Promise<{ project: Project; tracks: Track[] }> {
  const { repository } = await createTestContext(services);
  const project = await seedImportedProject(services, fields);
  const tracks = await writeTracks(services, project, BASE_TRACK_KINDS, null);
  await repository.saveSeparation(project.id, tracks);
  return { project: await repository.getProject(project.id), tracks };
}

/** Stores the detail tracks of the splittable track `parent`, and returns them. */
export async function seedDetailSplit(
  services: TestServices,
  parent: Track,
): Promise<Track[]> {
  const { repository } = await createTestContext(services);
  const project = await repository.getProject(parent.projectId);
  const kinds = DETAIL_TRACK_KINDS[parent.kind as SplittableKind];
  const children = await writeTracks(services, project, kinds, parent.id);
  await repository.saveDetailSplit(parent, children);
  return children;
}

async function writeTracks(
  { fileSystem }: TestServices,
  { id: projectId, durationMs }: Project,
  kinds: readonly TrackKind[],
  parentTrackId: string | null,
): Promise<Track[]> {
  const directoryUri = createTrackSetUri(projectId);
  await fileSystem.makeDirectory(resolveUri(fileSystem, directoryUri));
  return Promise.all(
    kinds.map(async kind => {
      const fileUri = `${directoryUri}/${kind}.wav`;
      await fileSystem.writeFile(
        resolveUri(fileSystem, fileUri),
        encodeTracks([kind], durationMs),
      );
      return createTrack({ projectId, kind, fileUri, parentTrackId });
    }),
  );
}

function encodeTracks(kinds: readonly TrackKind[], durationMs: number) {
  const signal = sumSignals(
    kinds.map(kind =>
      createSine({
        frequency: TRACK_FREQUENCIES[kind],
        amplitude: TRACK_AMPLITUDE,
        durationMs,
      }),
    ),
  );
  return encodeWav([signal, signal]);
}
