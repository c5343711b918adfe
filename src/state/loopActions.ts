import {
  createLoop,
  getActiveLoop,
  getLoopRange,
  getOverridingLoop,
  getRangeError,
  getSaveError,
  reorderLoops,
  type LoopSegment,
  type TimeRange,
} from '../domain/loops';
import {
  setBoundary,
  snapToBeat,
  type RangeBoundary,
} from '../domain/selection';
import { clampSpeed } from '../domain/speed';
import type { Stores } from './stores';

type LoopChanges = Partial<
  Pick<LoopSegment, 'name' | 'startMs' | 'endMs' | 'speedOverride'>
>;

/** Edits the open project's A/B range, saved loops and speed. */
export function createLoopActions({
  project,
  playback,
}: Pick<Stores, 'project' | 'playback'>) {
  const { getProject, editProject, setLoops } = project.getState();
  const { getPositionMs, seekTo, play, stopTrainer } = playback.getState();
  const getLoops = () => project.getState().loops;

  function snapTime(timeMs: number): number {
    return getProject().snapToBeats
      ? snapToBeat(timeMs, project.getState().chordEvents)
      : timeMs;
  }

  /** Makes `selection` the unsaved A/B range. It repeats only if it is a valid loop. */
  function selectRange(selection: TimeRange, shouldRepeat = true) {
    const isValid = getRangeError(selection, getProject().durationMs) === null;
    editProject({
      selection,
      activeLoopId: null,
      loopEnabled: shouldRepeat && isValid,
    });
  }

  function clearRange() {
    editProject({ selection: null, activeLoopId: null, loopEnabled: false });
  }

  function editLoop(loopId: string, changes: LoopChanges) {
    setLoops(
      getLoops().map(loop =>
        loop.id === loopId ? { ...loop, ...changes } : loop,
      ),
    );
  }

  return {
    snapTime,
    selectRange,
    clearRange,
    editLoop,

    /** Setting B completes the range, so it also turns the loop on. */
    setBoundaryAtPlayhead(boundary: RangeBoundary) {
      const { durationMs, loopEnabled } = getProject();
      const range = getLoopRange(getProject(), getLoops());
      const timeMs = snapTime(getPositionMs());
      selectRange(
        setBoundary(range, boundary, timeMs, durationMs),
        loopEnabled || boundary === 'endMs',
      );
    },

    /** Changes the active saved loop, or else the selection. */
    resizeRange(range: TimeRange) {
      const activeLoop = getActiveLoop(getProject(), getLoops());
      if (activeLoop) {
        editLoop(activeLoop.id, range);
      } else {
        editProject({ selection: range });
      }
    },

    toggleLoop() {
      editProject({ loopEnabled: !getProject().loopEnabled });
    },

    /** Returns false, and changes nothing, if there is no selection or a loop rule forbids it. */
    saveSelection(): boolean {
      const { id, selection } = getProject();
      if (selection === null || getSaveError(getProject(), getLoops())) {
        return false;
      }
      const loop = createLoop(id, selection, getLoops());
      setLoops([...getLoops(), loop]);
      editProject({
        activeLoopId: loop.id,
        selection: null,
        loopEnabled: true,
      });
      return true;
    },

    playLoop({ id, startMs }: LoopSegment) {
      editProject({ activeLoopId: id, selection: null, loopEnabled: true });
      seekTo(startMs);
      play();
    },

    moveLoop(fromIndex: number, toIndex: number) {
      setLoops(reorderLoops(getLoops(), fromIndex, toIndex));
    },

    deleteLoop(loopId: string) {
      if (getProject().activeLoopId === loopId) {
        clearRange();
      }
      setLoops(getLoops().filter(({ id }) => id !== loopId));
    },

    /** Changes the speed in effect: the repeating loop's override, or else the project's speed. */
    setSpeed(requestedSpeed: number) {
      stopTrainer();
      const speed = clampSpeed(requestedSpeed);
      const loop = getOverridingLoop(getProject(), getLoops());
      if (loop) {
        editLoop(loop.id, { speedOverride: speed });
      } else {
        editProject({ speed });
      }
    },
  };
}
