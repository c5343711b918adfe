import { Button } from '../../../components/Button';
import { useSettingsStore } from '../../../state/StoresContext';

/** Switches the diagrams to the other instrument. */
export function InstrumentButton() {
  const { chordInstrument, updateSettings } = useSettingsStore(state => state);
  const otherInstrument = chordInstrument === 'guitar' ? 'piano' : 'guitar';

  return (
    <Button
      variant="plain"
      icon={otherInstrument === 'piano' ? 'piano' : 'guitar-acoustic'}
      aria-label={`Show ${otherInstrument} diagrams`}
      onPress={() => updateSettings({ chordInstrument: otherInstrument })}
    />
  );
}
