import { compact } from 'es-toolkit';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { Project } from '../../domain/project';
import { formatChartText, formatTempoAndMeter } from '../../music/chartText';
import { useProjectStore, useServices } from '../../state/StoresContext';
import { useOpenProject } from '../../state/useOpenProject';
import { Screen } from '../../theme/primitives';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { Transport } from '../Player/Transport';
import { AnalysisState } from './AnalysisState';
import { ChordChart } from './ChordChart';
import { InstrumentButton } from './diagrams/InstrumentButton';
import { useAnalysis } from './useAnalysis';
import { useChart } from './useChart';

export function ChordsScreen() {
  const insets = useSafeAreaInsets();
  const { shareSheet } = useServices();
  const getProject = useProjectStore(state => state.getProject);
  const keyText = useOpenProject(formatKeySource);
  const beats = useChart();
  const { job } = useAnalysis();
  const showsChart = beats.length > 0 && job === undefined;

  function shareChart() {
    const project = getProject();
    shareSheet.shareText(project.title, formatChartText(project, beats));
  }

  return (
    <Screen>
      <ScreenHeader
        title="Chords"
        subtitle={compact([keyText, formatTempoAndMeter(beats)]).join(' · ')}
      >
        {showsChart && (
          <>
            <InstrumentButton />
            <Button
              variant="plain"
              icon="export-variant"
              aria-label="Share chord chart"
              onPress={shareChart}
            />
          </>
        )}
      </ScreenHeader>
      {showsChart ? <ChordChart beats={beats} /> : <AnalysisState />}
      <TransportPanel style={{ paddingBottom: Math.max(insets.bottom, 12) }}>
        <Transport />
      </TransportPanel>
    </Screen>
  );
}

function formatKeySource({
  analyzedAt,
  originalKey,
  correctedKey,
}: Project): string {
  if (correctedKey !== null) {
    return `Corrected key ${correctedKey}`;
  }
  if (originalKey !== null) {
    return `Detected key ${originalKey}`;
  }
  return analyzedAt === null ? 'Key not detected yet' : 'No key found';
}

const TransportPanel = styled.View`
  padding: 12px ${SCREEN_MARGIN}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.panel};
`;
