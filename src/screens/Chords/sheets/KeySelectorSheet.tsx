import { useState } from 'react';
import { Button } from '../../../components/Button';
import { OptionGrid } from '../../../components/OptionGrid';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { useIsNarrow } from '../../../components/windowSize';
import { getChordDisplay, getSongKey } from '../../../music/chordDisplay';
import { formatShortKey, listKeys, parseKey } from '../../../music/keys';
import type { ScreenProps } from '../../../navigation/routes';
import { useProjectStore } from '../../../state/StoresContext';
import { useOpenProject } from '../../../state/useOpenProject';
import { MatchPitchSwitch } from '../MatchPitchSwitch';
import { useAnalysis } from '../useAnalysis';

const TAB_OPTIONS = [
  { value: 'transpose', label: 'Transpose' },
  { value: 'correct', label: 'Correct key' },
];

const ALL_KEYS = [...listKeys('major'), ...listKeys('minor')];

const createKeyOption = (key: string) => ({
  value: key,
  label: formatShortKey(key),
});

export function KeySelectorSheet({ navigation }: ScreenProps<'KeySelector'>) {
  const editProject = useProjectStore(state => state.editProject);
  const originalKey = useOpenProject(project => project.originalKey);
  const songKey = useOpenProject(getSongKey);
  const { displayKey } = useOpenProject(getChordDisplay);
  const { startAnalysis } = useAnalysis();
  const columnCount = useIsNarrow() ? 4 : 6;
  const [tab, setTab] = useState(songKey === null ? 'correct' : 'transpose');

  function correctKey(key: string) {
    editProject({
      correctedKey: key === originalKey ? null : key,
      displayKey: null,
    });
  }

  function repeatAnalysis() {
    startAnalysis();
    navigation.popTo('Chords');
  }

  return (
    <Sheet
      title="Key"
      subtitle={
        originalKey === null
          ? 'No key was detected'
          : `Detected as ${originalKey}`
      }
    >
      {displayKey !== null && (
        <SegmentedControl
          aria-label="Key action"
          options={TAB_OPTIONS}
          value={tab}
          onChange={setTab}
        />
      )}
      {tab === 'transpose' && displayKey !== null ? (
        <>
          <OptionGrid
            label="Show the chords in"
            options={listKeys(parseKey(displayKey).mode).map(createKeyOption)}
            columnCount={columnCount}
            value={displayKey}
            onChange={key =>
              editProject({ displayKey: key, matchPitch: false })
            }
          />
          <MatchPitchSwitch />
        </>
      ) : (
        <>
          <OptionGrid
            label="The recording is in"
            options={ALL_KEYS.map(createKeyOption)}
            columnCount={columnCount}
            value={songKey}
            onChange={correctKey}
          />
          <Button
            variant="neutral"
            icon="refresh"
            label="Analyse again"
            accessibilityHint="Your corrections are kept"
            onPress={repeatAnalysis}
          />
        </>
      )}
    </Sheet>
  );
}
