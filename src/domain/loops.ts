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

/** Returns the project's speed, or the override of the loop that is repeating. */
export function getEffectiveSpeed(
  project: Pick<Project, 'activeLoopId' | 'loopEnabled' | 'speed'>,
  loops: readonly LoopSegment[],
): number {
  const loop = project.loopEnabled ? getActiveLoop(project, loops) : null;
  return loop?.speedOverride ?? project.speed;
}
