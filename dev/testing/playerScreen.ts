import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createLoop,
  type LoopSegment,
  type TimeRange,
} from '../../src/domain/loops';
import type { Project } from '../../src/domain/project';
import { BEAT_DURATION_MS, createChart } from './charts';
import { openProject, performGesture } from './screenActions';
import { seedImportedProject, seedSeparatedProject } from './seedProjects';
import {
  createTestContext,
  createTestServices,
  type TestServices,
} from './testServices';

const MS_PER_POINT = 10;

interface PlayerFixtureOptions extends Partial<Omit<Project, 'id'>> {
  isSeparated?: boolean;
  /** Stores a C chord on a beat every 500 ms. */
  hasBeats?: boolean;
  loops?: (TimeRange & Partial<LoopSegment>)[];
}

/** Stores one project, and returns functions that wait for its stored rows to match. */
export async function createPlayerFixture({
  isSeparated = false,
  hasBeats = false,
  loops = [],
  ...fields
}: PlayerFixtureOptions = {}) {
  const services = await createTestServices();
  const { repository } = await createTestContext(services);
  const { project, tracks } = isSeparated
    ? await seedSeparatedProject(services, fields)
    : { project: await seedImportedProject(services, fields), tracks: [] };

  await repository.saveEdits(project.id, {
    loops: loops.map((loop, sortIndex) => ({
      ...createLoop(project.id, loop, []),
      sortIndex,
      ...loop,
    })),
  });
  if (hasBeats) {
    const beatCount = Math.floor(project.durationMs / BEAT_DURATION_MS);
    await repository.saveAnalysis(project.id, {
      key: 'C major',
      beats: createChart(Array(beatCount).fill('C').join(' ')),
    });
  }

  const waitForMatch = (readRows: () => Promise<unknown>, expected: object) =>
    waitFor(async () => expect(await readRows()).toMatchObject(expected));

  return {
    services,
    project,
    tracks,
    expectStoredProject: (expected: object) =>
      waitForMatch(() => repository.getProject(project.id), expected),
    expectStoredLoops: (expected: object[]) =>
      waitForMatch(() => repository.listLoops(project.id), expected),
    expectStoredTrack: (kind: string, expected: object) =>
      waitForMatch(
        async () =>
          (await repository.listTracks(project.id)).find(
            track => track.kind === kind,
          ),
        expected,
      ),
  };
}

/** Starts the app and opens `project`, with a waveform of one point per 10 ms. */
export async function openPlayer(services: TestServices, project: Project) {
  const app = await openProject(services, project.title);
  fireEvent(screen.getByTestId('waveform'), 'layout', {
    nativeEvent: { layout: { width: project.durationMs / MS_PER_POINT } },
  });

  return {
    ...app,
    /** Advances the audio clock, and returns the left channel that was played. */
    advanceAudio: async (durationMs: number) =>
      (await act(() => services.audioOutput.advanceTime(durationMs))).left,
  };
}

export async function renderPlayer(options?: PlayerFixtureOptions) {
  const fixture = await createPlayerFixture(options);
  return {
    ...fixture,
    ...(await openPlayer(fixture.services, fixture.project)),
  };
}

/** Long-presses the waveform at `startMs` and drags to `endMs`. */
export function selectRange(startMs: number, endMs: number) {
  const [startX, endX] = [startMs / MS_PER_POINT, endMs / MS_PER_POINT];
  return performGesture('waveform-select', [
    { x: startX },
    { x: endX, translationX: endX - startX },
  ]);
}
