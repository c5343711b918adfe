import { useState } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import { useLayoutWidth } from '../../../components/useLayoutWidth';
import { getLoopRange } from '../../../domain/loops';
import { RANGE_BOUNDARIES } from '../../../domain/selection';
import { useProjectStore } from '../../../state/StoresContext';
import { useLoopState } from '../../../state/useLoops';
import { Column } from '../../../theme/primitives';
import { useAnalysis } from '../../Chords/useAnalysis';
import { useIsShort } from '../useIsShort';
import { RangeHandle } from './RangeHandle';
import { SeekArea } from './SeekArea';
import { TimeRow } from './TimeRow';
import { useViewport } from './useViewport';
import { useWaveformGesture, type GesturePreview } from './useWaveformGesture';
import { Waveform } from './Waveform';

const WAVEFORM_HEIGHT = 64;

/** Used while the Player has neither a mixer nor a chord strip. */
const TALL_WAVEFORM_HEIGHT = 100;

/** The waveform with its gestures and handles, above the times and zoom buttons. */
export function Timeline({ peaks }: { peaks: Uint8Array }) {
  const [width, handleLayout] = useLayoutWidth();
  const [preview, setPreview] = useState<GesturePreview | null>(null);
  const { viewport, zoomAtAnchor, zoomAtPlayhead } = useViewport(
    preview === null,
  );
  const gesture = useWaveformGesture(viewport, width, {
    onPreview: setPreview,
    onZoom: zoomAtAnchor,
  });
  const isShort = useIsShort();
  const hasResults = useProjectStore(
    state => state.tracks.length > 0 || state.chordEvents.length > 0,
  );
  const hasAnalysisJob = useAnalysis().job !== undefined;
  const height =
    isShort || hasResults || hasAnalysisJob
      ? WAVEFORM_HEIGHT
      : TALL_WAVEFORM_HEIGHT;
  const storedRange = useLoopState(getLoopRange);
  const displayedRange = preview?.range ?? storedRange;

  return (
    <Column>
      <Column style={{ height }} testID="waveform" onLayout={handleLayout}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <SeekArea>
            <Waveform
              peaks={peaks}
              viewport={viewport}
              width={width}
              height={height}
              range={displayedRange}
              previewPositionMs={preview?.positionMs}
            />
          </SeekArea>
        </GestureDetector>
        {displayedRange &&
          RANGE_BOUNDARIES.map(boundary => (
            <RangeHandle
              key={boundary}
              boundary={boundary}
              range={storedRange ?? displayedRange}
              displayedRange={displayedRange}
              viewport={viewport}
              waveformWidth={width}
              onPreview={setPreview}
            />
          ))}
      </Column>
      <TimeRow viewport={viewport} preview={preview} onZoom={zoomAtPlayhead} />
    </Column>
  );
}
