import { useRef, useState } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { TrackIcon } from '../../../components/TrackIcon';
import { useLayoutWidth } from '../../../components/useLayoutWidth';
import { useIsNarrow } from '../../../components/windowSize';
import { applyDetent, clampVolume, MAX_VOLUME } from '../../../domain/mix';
import { TRACK_NAMES, type Track } from '../../../domain/tracks';
import { formatPercent } from '../../../format/numbers';
import { Fill, NumericText, Row, Text } from '../../../theme/primitives';
import { applyOpacity, type ColorName } from '../../../theme/themes';
import { MIN_TOUCH_SIZE, RADII } from '../../../theme/tokens';
import { getAdjustableProps } from '../adjustableProps';
import { useHorizontalDrag } from '../useHorizontalDrag';

const ACCESSIBILITY_STEP = 0.1;
const THUMB_WIDTH = 3;

interface FaderProps {
  track: Track;
  /** Names the track for screen readers. */
  label: string;
  color: ColorName;
  isAudible: boolean;
  onChange(volume: number): void;
}

/** A coloured bar whose length is the track's volume. It moves by the distance dragged. */
export function Fader({
  track,
  label,
  color,
  isAudible,
  onChange,
}: FaderProps) {
  const { kind, volume } = track;
  const [width, handleLayout] = useLayoutWidth();
  const [freeSpace, setFreeSpace] = useState({ x: 0, width: Infinity });
  const initialVolume = useRef(volume);
  const isNarrow = useIsNarrow();
  const isDetailTrack = track.parentTrackId !== null;

  const dragGesture = useHorizontalDrag({
    testID: `fader-${kind}`,
    onActivate: () => {
      initialVolume.current = volume;
    },
    onUpdate: ({ translationX }) =>
      onChange(
        applyDetent(
          initialVolume.current + (translationX / width) * MAX_VOLUME,
        ),
      ),
  });

  const barWidth = (width * volume) / MAX_VOLUME;
  const isThumbBehindText =
    barWidth < freeSpace.x + THUMB_WIDTH ||
    barWidth > freeSpace.x + freeSpace.width;
  const textColor = isAudible ? 'textPrimary' : 'textSecondary';
  const volumeText = (
    <NumericText $size={isNarrow ? 'small' : 'caption'} $color={textColor}>
      {formatPercent(volume)}
    </NumericText>
  );

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <Frame
        {...getAdjustableProps(
          `${label} volume`,
          formatPercent(volume),
          direction =>
            onChange(clampVolume(volume + direction * ACCESSIBILITY_STEP)),
        )}
        onLayout={handleLayout}
      >
        <DetentMark />
        <Bar
          $color={color}
          $fillOpacity={isAudible ? 0.24 : 0.08}
          $thumbOpacity={isAudible && !isThumbBehindText ? 1 : 0.3}
          style={{ width: barWidth }}
        />
        <Content>
          <TrackIcon
            kind={kind}
            color={isAudible ? color : 'inactive'}
            size={20}
          />
          <Labels>
            <Text
              $size={isNarrow || isDetailTrack ? 'caption' : 'body'}
              $weight="medium"
              $color={textColor}
              numberOfLines={2}
            >
              {TRACK_NAMES[kind]}
            </Text>
            {isNarrow && volumeText}
          </Labels>
          <Fill onLayout={event => setFreeSpace(event.nativeEvent.layout)} />
          {!isNarrow && volumeText}
        </Content>
      </Frame>
    </GestureDetector>
  );
}

const Frame = styled.View`
  overflow: hidden;
  border-radius: ${RADII.control}px;
  background-color: ${({ theme }) => theme.colors.panel};
`;

const DetentMark = styled.View`
  position: absolute;
  right: ${100 - 100 / MAX_VOLUME}%;
  bottom: 0;
  width: ${THUMB_WIDTH}px;
  height: 5px;
  background-color: ${({ theme }) => theme.colors.inactive};
`;

const Bar = styled.View<{
  $color: ColorName;
  $fillOpacity: number;
  $thumbOpacity: number;
}>`
  position: absolute;
  top: 0;
  bottom: 0;
  left: 0;
  min-width: ${THUMB_WIDTH}px;
  border-right-width: ${THUMB_WIDTH}px;
  border-color: ${({ theme, $color, $thumbOpacity }) =>
    applyOpacity(theme.colors[$color], $thumbOpacity)};
  background-color: ${({ theme, $color, $fillOpacity }) =>
    applyOpacity(theme.colors[$color], $fillOpacity)};
`;

const Content = styled(Row)`
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 4px 8px;
`;

const Labels = styled.View`
  flex-shrink: 1;
  margin-left: 6px;
`;
