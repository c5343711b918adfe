import memoizeOne from 'memoize-one';
import type { ChordEvent } from '../../domain/chords';
import { applyCorrections } from '../../music/corrections';
import { useProjectStore } from '../../state/StoresContext';
import { useOpenProject } from '../../state/useOpenProject';

export type ChartBeat = ChordEvent & { isCorrected?: boolean };

/** The chord strip, the Chords screen and the chord editor share one result. */
const getChart = memoizeOne(applyCorrections<ChordEvent>);

/** Returns the open project's beats, with the user's corrections applied. */
export function useChart(): ChartBeat[] {
  const chordEvents = useProjectStore(state => state.chordEvents);
  const corrections = useProjectStore(state => state.corrections);
  const durationMs = useOpenProject(project => project.durationMs);
  return getChart(chordEvents, corrections, durationMs);
}
