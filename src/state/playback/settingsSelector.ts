import memoizeOne from 'memoize-one';
import { convertBeatsToClicks, type Click } from '../../audio/mixer/clicks';
import type { Mix } from '../../audio/mixer/mixer';
import { convertMsToFrames, convertRangeToFrames } from '../../audio/pcm';
import { quantizeRate } from '../../audio/playback/rate';
import type { PlaybackSettings } from '../../audio/playback/timeline';
import { getValidLoopRange } from '../../domain/loops';
import type { Project } from '../../domain/project';
import type { Track } from '../../domain/tracks';
import { getMixInputs } from '../../jobs/mixInputs';
import type { OpenProjectState } from '../projectStore';
import type { MixLoader } from './mixLoader';

type SettingsSelector = (
  project: Project,
  content: Pick<OpenProjectState, 'tracks' | 'loops' | 'chordEvents'>,
  speed: number,
) => PlaybackSettings;

/** The selector's results are shallowly equal until something audible changes. */
export function createSettingsSelector(mixLoader: MixLoader): SettingsSelector {
  const getBeats = memoizeOne(convertBeatsToClicks);
  const getLoop = memoizeOne((startMs: number, endMs: number) =>
    convertRangeToFrames({ startMs, endMs }),
  );
  const getMix = memoizeOne(
    (projectId: string, tracks: Track[], clicks: Click[] | null): Mix => ({
      tracks: mixLoader.loadInputs(getMixInputs(projectId, tracks)),
      clicks: clicks ?? [],
    }),
  );

  return (project, { tracks, loops, chordEvents }, speed) => {
    const beats = getBeats(chordEvents);
    const { startMs, endMs } = getValidLoopRange(project, loops) ?? {
      startMs: 0,
      endMs: project.durationMs,
    };
    return {
      mix: getMix(project.id, tracks, project.clickEnabled ? beats : null),
      songFrameCount: convertMsToFrames(project.durationMs),
      loop: project.loopEnabled ? getLoop(startMs, endMs) : null,
      beats,
      countInMode: project.countInMode,
      rate: quantizeRate(speed),
      pitchSemitones: project.pitchSemitones,
    };
  };
}
