import styled from 'styled-components/native';
import { DividedList } from '../../components/DividedList';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import {
  CHORD_MODE_OPTIONS,
  EXPORT_FORMAT_OPTIONS,
} from '../../components/options';
import { ScrollScreen } from '../../components/ScrollScreen';
import {
  SegmentedControl,
  type Option,
} from '../../components/SegmentedControl';
import { useIsNarrow } from '../../components/windowSize';
import type { Settings } from '../../domain/settings';
import type { ScreenProps } from '../../navigation/routes';
import { useModelStore, useSettingsStore } from '../../state/StoresContext';
import { Column, Text } from '../../theme/primitives';
import { ClearHistoryButton } from './ClearHistoryButton';
import { ModelList } from './ModelList';
import { Section } from './Section';
import { StorageCard } from './StorageCard';

const THEME_OPTIONS: Option<Settings['theme']>[] = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'Auto' },
];

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const downloadedModels = useModelStore(state =>
    state.models.filter(model => model.status === 'ready'),
  );
  const chevron = <Icon name="chevron-right" color="textSecondary" />;

  return (
    <ScrollScreen title="Settings">
      <Section title="Storage used">
        {/* The key makes the card measure again after a model is deleted. */}
        <StorageCard key={downloadedModels.length} />
      </Section>
      <Section title="Downloaded models">
        <ModelList models={downloadedModels} />
      </Section>
      <Section title="Defaults">
        <DividedList>
          <SettingRow
            title="Export format"
            name="exportFormat"
            options={EXPORT_FORMAT_OPTIONS}
          />
          <SettingRow
            title="Chord display"
            name="chordMode"
            options={CHORD_MODE_OPTIONS}
          />
          <SettingRow title="Theme" name="theme" options={THEME_OPTIONS} />
          <ListRow
            title="How it works"
            trailing={chevron}
            onPress={() => navigation.navigate('HowItWorks')}
          />
          <ListRow
            title="Licences and credits"
            trailing={chevron}
            onPress={() => navigation.navigate('Licenses')}
          />
          <ListRow
            title="History"
            trailing={chevron}
            onPress={() => navigation.navigate('History')}
          />
        </DividedList>
      </Section>
      <ClearHistoryButton />
    </ScrollScreen>
  );
}

interface SettingRowProps<Name extends keyof Settings> {
  title: string;
  name: Name;
  options: Option<Settings[Name]>[];
}

function SettingRow<Name extends keyof Settings>({
  title,
  name,
  options,
}: SettingRowProps<Name>) {
  const value = useSettingsStore((settings: Settings) => settings[name]);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  const isNarrow = useIsNarrow();
  const control = (
    <SegmentedControl
      aria-label={title}
      options={options}
      value={value}
      onChange={nextValue => updateSettings({ [name]: nextValue })}
    />
  );

  return isNarrow ? (
    <StackedRow $gap={8}>
      <Text $weight="medium">{title}</Text>
      {control}
    </StackedRow>
  ) : (
    <ListRow title={title} trailing={<ControlFrame>{control}</ControlFrame>} />
  );
}

const StackedRow = styled(Column)`
  padding: 8px 0 12px;
`;

const ControlFrame = styled.View`
  min-width: 188px;
`;
