import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { DeferredMount } from '../../components/DeferredMount';
import { Notice } from '../../components/Notice';
import { CollapsedSpeedAndPitch } from '../../components/playback/CollapsedSpeedAndPitch';
import { PlaybackNotice } from '../../components/playback/PlaybackNotice';
import { Transport } from '../../components/playback/Transport';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useIsNarrow, useIsWindowShort } from '../../components/windowSize';
import type { Project } from '../../domain/project';
import { formatChartText, formatTempoAndMeter } from '../../music/chartText';
import { getSongKey } from '../../music/chordDisplay';
import { useProjectStore, useServices } from '../../state/StoresContext';
import { useOpenProject } from '../../state/useOpenProject';
import { Fill, Screen } from '../../theme/primitives';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { AnalysisState } from './AnalysisState';
import { ChordChart } from './ChordChart';
import { ChordControls } from './ChordControls';
import { InstrumentButton } from './diagrams/InstrumentButton';
import { MatchPitchSwitch } from './MatchPitchSwitch';
import { useAnalysis } from './useAnalysis';
import { useChart } from './useChart';

export function ChordsScreen() {
  const insets = useSafeAreaInsets();
  const { shareSheet } = useServices();
  const getProject = useProjectStore(state => state.getProject);
  const keyText = useOpenProject(useIsNarrow() ? getSongKey : formatKeySource);
  const beats = useChart();
  const { job } = useAnalysis();
  const isWindowShort = useIsWindowShort();
  const [hasShareFailed, setHasShareFailed] = useState(false);
  const showsChart = beats.length > 0 && job === undefined;

  async function shareChart() {
    const project = getProject();
    setHasShareFailed(false);
    try {
      await shareSheet.shareText(
        project.title,
        formatChartText(project, beats),
      );
    } catch {
      setHasShareFailed(true);
    }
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
      <Controls>
        <PlaybackNotice />
        {hasShareFailed && (
          <Notice message="The chart couldn’t be shared" detail="Try again." />
        )}
        {showsChart && <ChordControls />}
        {/* A short window gives this row to the grid. The key selector also has the switch. */}
        {showsChart && !isWindowShort && <MatchPitchSwitch />}
      </Controls>
      {showsChart ? (
        <Fill>
          <DeferredMount>
            <ChordChart beats={beats} />
          </DeferredMount>
        </Fill>
      ) : (
        <AnalysisState />
      )}
      <TransportPanel style={{ paddingBottom: Math.max(insets.bottom, 8) }}>
        <CollapsedSpeedAndPitch />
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

const Controls = styled.View`
  gap: 4px;
  padding: 4px ${SCREEN_MARGIN}px 8px;
`;

const TransportPanel = styled.View`
  gap: 6px;
  padding: 0 ${SCREEN_MARGIN}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.panel};
`;
