import { getBaseTracks } from '../../../domain/tracks';
import { useProjectStore } from '../../../state/StoresContext';
import { Column, Fill, Row } from '../../../theme/primitives';
import { Chip } from '../Chip';
import { TrackGroup } from './TrackGroup';
import { useMixPresets } from './useMixPresets';

export function Mixer() {
  const baseTracks = useProjectStore(state => getBaseTracks(state.tracks));
  const presets = useMixPresets();
  return (
    <Column>
      <Column $gap={4}>
        {baseTracks.map(track => (
          <TrackGroup key={track.id} parent={track} />
        ))}
      </Column>
      <Row $gap={8}>
        {presets.map(({ id, label, icon, disabled, onPress }) => (
          <Fill key={id}>
            <Chip
              isOutlined
              label={label}
              icon={icon}
              disabled={disabled}
              onPress={onPress}
            />
          </Fill>
        ))}
      </Row>
    </Column>
  );
}
