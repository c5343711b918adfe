import { useState } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { getLoopRange } from '../../../domain/loops';
import { RANGE_BOUNDARIES } from '../../../domain/selection';
import { useLoopState } from '../../../state/useLoops';
import { Column } from '../../../theme/primitives';
import { useLayoutWidth } from '../useLayoutWidth';
import { RangeHandle } from './RangeHandle';
import { SeekArea } from './SeekArea';
import { TimeRow } from './TimeRow';
import { useViewport } from './useViewport';
import { useWaveformGesture, type GesturePreview } from './useWaveformGesture';
import { Waveform, WAVEFORM_HEIGHT } from './Waveform';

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
  const storedRange = useLoopState(getLoopRange);
  const displayedRange = preview?.range ?? storedRange;

  return (
    <Column>
      <WaveformFrame testID="waveform" onLayout={handleLayout}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <SeekArea>
            <Waveform
              peaks={peaks}
              viewport={viewport}
              width={width}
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
      </WaveformFrame>
      <TimeRow viewport={viewport} preview={preview} onZoom={zoomAtPlayhead} />
    </Column>
  );
}

const WaveformFrame = styled.View`
  height: ${WAVEFORM_HEIGHT}px;
`;
