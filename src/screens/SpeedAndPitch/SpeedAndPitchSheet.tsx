import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Divider } from '../../theme/primitives';
import {
  PitchStepper,
  PlaybackSpeedSlider,
  SpeedPresets,
} from './SpeedAndPitchControls';

export function SpeedAndPitchSheet() {
  return (
    <Sheet
      title="Speed and pitch"
      subtitle="Changing one leaves the other as it is."
    >
      <PlaybackSpeedSlider />
      <SpeedPresets />
      <Divider />
      <ListRow
        title="Pitch"
        subtitle="In semitones"
        trailing={<PitchStepper />}
      />
    </Sheet>
  );
}
