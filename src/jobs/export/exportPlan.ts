import { getStretchedFrameCount } from '../../audio/export/stretchRange';
import {
  convertRangeToFrames,
  SAMPLE_RATE,
  type FrameRange,
} from '../../audio/pcm';
import { getWavFileSize } from '../../audio/wav';
import { UserError } from '../../domain/errors';
import type { ExportRequest } from '../../domain/exportJob';
import {
  getActiveLoop,
  getLoopRange,
  type LoopSegment,
} from '../../domain/loops';
import type { Project } from '../../domain/project';
import { getTrackLabel, type Track } from '../../domain/tracks';
import type { Stretch } from '../../services/offlineStretcher';
import { createExportFileName } from './exportFileName';
import { getMixInputs, type MixInput } from '../mixInputs';

/** 256 kbit/s, the highest rate that either platform's encoder uses. */
const M4A_BYTES_PER_SECOND = 32000;

export interface ExportFile {
  name: string;
  inputs: MixInput[];
}

/** The part of the song that every file of an export holds, and its speed and pitch. */
export interface ExportTiming {
  range: FrameRange;
  stretch: Stretch;
}

/** A loop's speed override applies only when that loop alone is exported. */
export function getExportTiming(
  { mixdown, loopOnly }: ExportRequest,
  project: Project,
  loops: readonly LoopSegment[],
): ExportTiming {
  const loopRange = loopOnly ? getLoopRange(project, loops) : null;
  const savedLoop = loopOnly ? getActiveLoop(project, loops) : null;
  return {
    range: convertRangeToFrames(
      loopRange ?? { startMs: 0, endMs: project.durationMs },
    ),
    stretch: {
      speed: mixdown ? savedLoop?.speedOverride ?? project.speed : 1,
      pitchSemitones: mixdown ? project.pitchSemitones : 0,
    },
  };
}

export function listExportFiles(
  { trackIds, mixdown, loopOnly, format }: ExportRequest,
  project: Project,
  loops: readonly LoopSegment[],
  tracks: readonly Track[],
): ExportFile[] {
  const loopSuffix =
    loopOnly && getLoopRange(project, loops) !== null
      ? ` - ${getActiveLoop(project, loops)?.name ?? 'Loop'}`
      : '';
  const createName = (label: string) =>
    createExportFileName(project.title, label + loopSuffix, format);

  if (mixdown) {
    const inputs = getMixInputs(project.id, tracks).filter(
      ({ gain }) => gain > 0,
    );
    if (inputs.length === 0) {
      throw new UserError('The mix is silent', 'Unmute a track to export it.');
    }
    return [{ name: createName('Mix'), inputs }];
  }

  const selectedTracks = tracks.filter(({ id }) => trackIds.includes(id));
  if (trackIds.length === 0 || selectedTracks.length < trackIds.length) {
    throw new UserError(
      'These tracks are no longer available',
      'Select the tracks to export again.',
    );
  }
  return selectedTracks.map(track => ({
    name: createName(getTrackLabel(track, tracks)),
    inputs: [{ track, uri: track.fileUri, gain: 1 }],
  }));
}

/** Returns the total size of the shared files in bytes: exact for WAV, approximate for M4A. */
export function estimateExportSize(
  request: ExportRequest,
  project: Project,
  loops: readonly LoopSegment[],
): number {
  const { range, stretch } = getExportTiming(request, project, loops);
  const frameCount = getStretchedFrameCount(range, stretch.speed);
  const fileSize =
    request.format === 'wav'
      ? getWavFileSize(frameCount)
      : Math.ceil((frameCount / SAMPLE_RATE) * M4A_BYTES_PER_SECOND);
  return fileSize * (request.mixdown ? 1 : request.trackIds.length);
}
