import type { StereoSamples } from '../pcm';
import { addClicks, type Click } from './clicks';
import { applyCrossfade } from './crossfade';
import { limitPeaks, LOOKAHEAD_FRAME_COUNT } from './limiter';
import { sumTracks, type MixTrack } from './sumTracks';

/** 6 ms: long enough to prevent a click, and short enough to keep a downbeat's attack. */
export const CROSSFADE_FRAME_COUNT = 256;

/** Immutable: the mixer detects a change by comparing references. */
export interface Mix {
  tracks: readonly MixTrack[];
  /** In ascending order of `frame`. */
  clicks: readonly Click[];
}

export interface BlockRequest {
  mix: Mix;
  startFrame: number;
  frameCount: number;
}

/** What one block passes to the next. Rendering can restart from any earlier state. */
export interface MixerState {
  mix: Mix;
  nextFrame: number;
  limiterGain: number;
}

export interface RenderedBlock {
  samples: StereoSamples;
  state: MixerState;
}

export const SILENT_MIX: Mix = { tracks: [], clicks: [] };

/** A block that follows this state fades in. */
export const SILENT_MIXER_STATE: MixerState = {
  mix: SILENT_MIX,
  nextFrame: 0,
  limiterGain: 1,
};

/**
 * Renders one block. If its mix or position does not continue `previous`, it begins with
 * a crossfade from that continuation. This is both the gain ramp and the loop crossfade.
 */
export async function renderBlock(
  request: BlockRequest,
  previous: MixerState = {
    mix: request.mix,
    nextFrame: request.startFrame,
    limiterGain: 1,
  },
): Promise<RenderedBlock> {
  const { mix, startFrame, frameCount } = request;
  const { samples, finalGain } = await mixFrames(request, previous.limiterGain);

  if (mix !== previous.mix || startFrame !== previous.nextFrame) {
    const continuation = {
      mix: previous.mix,
      startFrame: previous.nextFrame,
      frameCount: Math.min(frameCount, CROSSFADE_FRAME_COUNT),
    };
    const outgoing = await mixFrames(continuation, previous.limiterGain);
    applyCrossfade(outgoing.samples, samples);
  }
  return {
    samples,
    state: { mix, nextFrame: startFrame + frameCount, limiterGain: finalGain },
  };
}

async function mixFrames(
  { mix, startFrame, frameCount }: BlockRequest,
  limiterGain: number,
) {
  const sum = await sumTracks(
    mix.tracks,
    startFrame,
    frameCount + LOOKAHEAD_FRAME_COUNT,
  );
  addClicks(sum, startFrame, mix.clicks);
  return limitPeaks(sum, limiterGain);
}
