import { chunk, compact } from 'es-toolkit';
import type { ChordEvent } from '../domain/chords';
import type { Project } from '../domain/project';
import {
  getBeatsPerBar,
  getTempoBpm,
  groupIntoBars,
  isChordChange,
} from './beats';
import { formatChord, getChordDisplay } from './chordDisplay';

const BARS_PER_LINE = 4;

/** Formats tempo and metre as "96 BPM · 4/4". Returns null for fewer than two beats. */
export function formatTempoAndMeter(
  beats: readonly ChordEvent[],
): string | null {
  const tempoBpm = getTempoBpm(beats);
  return tempoBpm === null
    ? null
    : `${tempoBpm} BPM · ${getBeatsPerBar(beats)}/4`;
}

/** Writes the chords as they are displayed, bar by bar. A dot repeats the chord for a beat. */
export function formatChartText(
  project: Project,
  beats: readonly ChordEvent[],
): string {
  const display = getChordDisplay(project);
  const summary = compact([
    display.displayKey && `Key ${display.displayKey}`,
    project.capo > 0 && `Capo ${project.capo}`,
    formatTempoAndMeter(beats),
  ]).join(' · ');

  const barTexts = groupIntoBars(beats).map(bar =>
    bar
      .map((beat, index) =>
        isChordChange(bar, index) ? formatChord(beat, display) : '.',
      )
      .join(' '),
  );
  const lines = chunk(barTexts, BARS_PER_LINE).map(
    lineBars => `| ${lineBars.join(' | ')} |`,
  );
  return [project.title, summary, '', ...lines].join('\n');
}
