import { createId } from './id';
import type { Project } from './project';

export const MIN_LOOP_DURATION_MS = 250;
export const MAX_LOOP_COUNT = 50;
export const MAX_LOOP_NAME_LENGTH = 40;

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface LoopSegment extends TimeRange {
  id: string;
  projectId: string;
  name: string;
  speedOverride: number | null;
  sortIndex: number;
}

export function getActiveLoop(
  project: Pick<Project, 'activeLoopId'>,
  loops: readonly LoopSegment[],
): LoopSegment | null {
  return loops.find(loop => loop.id === project.activeLoopId) ?? null;
}

/** Returns the A/B range: the active saved loop, or else the unsaved selection. */
export function getLoopRange(
  project: Pick<Project, 'activeLoopId' | 'selection'>,
  loops: readonly LoopSegment[],
): TimeRange | null {
  return getActiveLoop(project, loops) ?? project.selection;
}

/** Returns the A/B range while looping is on, or else null. */
export function getRepeatingRange(
  project: Pick<Project, 'activeLoopId' | 'selection' | 'loopEnabled'>,
  loops: readonly LoopSegment[],
): TimeRange | null {
  return project.loopEnabled ? getLoopRange(project, loops) : null;
}

/** Returns the repeating loop if it has a speed override. */
export function getOverridingLoop(
  project: Pick<Project, 'activeLoopId' | 'loopEnabled'>,
  loops: readonly LoopSegment[],
): LoopSegment | null {
  const loop = project.loopEnabled ? getActiveLoop(project, loops) : null;
  return loop?.speedOverride ? loop : null;
}

/** Returns the project's speed, or the override of the loop that is repeating. */
export function getEffectiveSpeed(
  project: Pick<Project, 'activeLoopId' | 'loopEnabled' | 'speed'>,
  loops: readonly LoopSegment[],
): number {
  return getOverridingLoop(project, loops)?.speedOverride ?? project.speed;
}

/** Returns the message for a range that cannot be looped, or null for a valid one. */
export function getRangeError(
  { startMs, endMs }: TimeRange,
  durationMs: number,
): string | null {
  if (startMs < 0 || endMs > durationMs) {
    return 'Loop must be inside the song';
  }
  if (endMs - startMs < MIN_LOOP_DURATION_MS) {
    return `Loop must be at least ${MIN_LOOP_DURATION_MS / 1000} s`;
  }
  return null;
}

/** The selection may be invalid while the user adjusts it. A saved loop never is. */
export function getSelectionError({
  selection,
  durationMs,
}: Pick<Project, 'selection' | 'durationMs'>): string | null {
  return selection && getRangeError(selection, durationMs);
}

/** Returns the A/B range, or null if there is none or it cannot be looped. */
export function getValidLoopRange(
  project: Pick<Project, 'activeLoopId' | 'selection' | 'durationMs'>,
  loops: readonly LoopSegment[],
): TimeRange | null {
  return getSelectionError(project) ? null : getLoopRange(project, loops);
}

/** Returns the message of the rule that forbids saving the selection, or null if none does. */
export function getSaveError(
  project: Pick<Project, 'selection' | 'durationMs'>,
  loops: readonly LoopSegment[],
): string | null {
  if (loops.length >= MAX_LOOP_COUNT) {
    return `A project can hold at most ${MAX_LOOP_COUNT} loops`;
  }
  return getSelectionError(project);
}

/** Returns a loop that sorts after `loops`, with a default name that none of them has. */
export function createLoop(
  projectId: string,
  { startMs, endMs }: TimeRange,
  loops: readonly LoopSegment[],
): LoopSegment {
  const usedNames = new Set(loops.map(({ name }) => name));
  let loopNumber = loops.length + 1;
  while (usedNames.has(`Loop ${loopNumber}`)) {
    loopNumber++;
  }
  return {
    id: createId(),
    projectId,
    name: `Loop ${loopNumber}`,
    startMs,
    endMs,
    speedOverride: null,
    sortIndex: Math.max(-1, ...loops.map(({ sortIndex }) => sortIndex)) + 1,
  };
}

/** Moves the loop at `fromIndex` to `toIndex`, and renumbers every `sortIndex`. */
export function reorderLoops(
  loops: readonly LoopSegment[],
  fromIndex: number,
  toIndex: number,
): LoopSegment[] {
  const reorderedLoops = loops.filter((_, index) => index !== fromIndex);
  reorderedLoops.splice(toIndex, 0, loops[fromIndex]);
  return reorderedLoops.map((loop, sortIndex) => ({ ...loop, sortIndex }));
}
