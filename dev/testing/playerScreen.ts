import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  createLoop,
  type LoopSegment,
  type TimeRange,
} from '../../src/domain/loops';
import type { Project } from '../../src/domain/project';
import { openProject } from './screenActions';
import { seedImportedProject, seedSeparatedProject } from './seedProjects';
import {
  createTestContext,
  createTestServices,
  type TestServices,
} from './testServices';

const BEAT_INTERVAL_MS = 500;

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
    await repository.saveAnalysis(project.id, {
      key: 'C major',
      beats: Array.from(
        { length: project.durationMs / BEAT_INTERVAL_MS },
        (_, index) => ({
          timeMs: index * BEAT_INTERVAL_MS,
          beatInBar: (index % 4) + 1,
          root: 'C',
          quality: 'maj',
          bass: null,
        }),
      ),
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
    nativeEvent: { layout: { width: project.durationMs / 10 } },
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

/** Activates a gesture with the first event, updates it with the rest, and ends it. */
export function performGesture(
  testId: string,
  events: object[],
  endState: State = State.END,
) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...events[0], state: State.BEGAN },
      ...events.map(event => ({ ...event, state: State.ACTIVE })),
      { ...events.at(-1), state: endState },
    ]),
  );
}

export function performAccessibilityAction(
  label: string | RegExp,
  actionName: string,
) {
  return act(async () =>
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );
}
