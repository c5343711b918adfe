import { memo } from 'react';
import styled from 'styled-components/native';
import { Touchable } from '../../../components/Touchable';
import { getEffectiveGain, getVisibleTracks } from '../../../domain/mix';
import {
  getTrackLabel,
  type BaseTrackKind,
  type Track,
  type TrackChanges,
} from '../../../domain/tracks';
import { useProjectStore } from '../../../state/StoresContext';
import { Fill, Row, Text } from '../../../theme/primitives';
import type { ColorName } from '../../../theme/themes';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADII } from '../../../theme/tokens';
import { Fader } from './Fader';

interface TrackRowProps {
  track: Track;
  /** The kind of `track`, or of its parent. */
  baseKind: BaseTrackKind;
}

/** A track's fader, mute and solo. */
export const TrackRow = memo(({ track, baseKind }: TrackRowProps) => {
  const editTracks = useProjectStore(state => state.editTracks);
  const isAudible = useProjectStore(
    state => getEffectiveGain(track, getVisibleTracks(state.tracks)) > 0,
  );
  const label = useProjectStore(state => getTrackLabel(track, state.tracks));
  const editTrack = (changes: TrackChanges) =>
    editTracks({ [track.id]: changes });

  return (
    <Row $gap={4}>
      <Fill>
        <Fader
          track={track}
          label={label}
          color={baseKind}
          isAudible={isAudible}
          onChange={volume => editTrack({ volume })}
        />
      </Fill>
      <TrackSwitch
        letter="M"
        label={`Mute ${label}`}
        color="danger"
        isOn={track.muted}
        onChange={muted => editTrack({ muted })}
      />
      <TrackSwitch
        letter="S"
        label={`Solo ${label}`}
        color="success"
        isOn={track.solo}
        onChange={solo => editTrack({ solo })}
      />
    </Row>
  );
});

interface TrackSwitchProps {
  letter: string;
  label: string;
  color: ColorName;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function TrackSwitch({
  letter,
  label,
  color,
  isOn,
  onChange,
}: TrackSwitchProps) {
  return (
    <SwitchFrame
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      $fillColor={isOn ? color : undefined}
    >
      <Text
        $size="caption"
        $weight="semibold"
        $color={isOn ? 'onAccent' : 'textSecondary'}
      >
        {letter}
      </Text>
    </SwitchFrame>
  );
}

const SwitchFrame = styled(Touchable)<{ $fillColor?: ColorName }>`
  align-items: center;
  align-self: stretch;
  justify-content: center;
  width: ${MIN_TOUCH_SIZE}px;
  border-width: ${OUTLINE_WIDTH}px;
  border-radius: ${RADII.control}px;
  border-color: ${({ theme, $fillColor }) =>
    theme.colors[$fillColor ?? 'border']};
  background-color: ${({ theme, $fillColor }) =>
    theme.colors[$fillColor ?? 'background']};
`;
