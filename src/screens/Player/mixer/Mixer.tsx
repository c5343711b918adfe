import styled from 'styled-components/native';
import { getBaseTracks } from '../../../domain/tracks';
import { useProjectStore } from '../../../state/StoresContext';
import { Column, Row } from '../../../theme/primitives';
import { Chip } from '../Chip';
import { TrackGroup } from './TrackGroup';
import { useMixPresets } from './useMixPresets';

export function Mixer() {
  const baseTracks = useProjectStore(state => getBaseTracks(state.tracks));
  const presets = useMixPresets();
  return (
    <Column $gap={4}>
      <Column $gap={6}>
        {baseTracks.map(track => (
          <TrackGroup key={track.id} parent={track} />
        ))}
      </Column>
      <Row $gap={8}>
        {presets.map(({ id, label, icon, disabled, onPress }) => (
          <PresetChip
            key={id}
            isOutlined
            label={label}
            icon={icon}
            disabled={disabled}
            onPress={onPress}
          />
        ))}
      </Row>
    </Column>
  );
}

const PresetChip = styled(Chip)`
  flex-grow: 1;
  flex-shrink: 1;
`;
