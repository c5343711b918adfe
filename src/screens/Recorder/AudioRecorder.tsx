import { useState } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { MAX_DURATION_MS } from '../../domain/project';
import { formatTime } from '../../format/time';
import { useServices, useTakeStore } from '../../state/StoresContext';
import { Caption, Column, Fill } from '../../theme/primitives';
import { ElapsedTime } from './ElapsedTime';
import { LevelHistory } from './LevelHistory';
import { convertPeakToLevel, LevelMeter } from './LevelMeter';
import { RecorderLayout } from './RecorderLayout';

const INITIAL_LEVELS: number[] = new Array(56).fill(0);

export function AudioRecorder() {
  const { audioRecorder } = useServices();
  const status = useTakeStore(state => state.status);
  const startTake = useTakeStore(state => state.startTake);
  const [levels, setLevels] = useState(INITIAL_LEVELS);
  const hasStopped = status === 'stopped' || status === 'saving';

  function appendLevel(peak: number) {
    setLevels(previous => [...previous.slice(1), convertPeakToLevel(peak)]);
  }

  function startAudioTake() {
    setLevels(INITIAL_LEVELS);
    startTake({
      startRecording: options =>
        audioRecorder.startRecording({ ...options, onLevel: appendLevel }),
      stopRecording: () => audioRecorder.stopRecording(),
    });
  }

  return (
    <RecorderLayout onStart={startAudioTake}>
      <Display $gap={24}>
        <Column>
          <ElapsedTime
            $align="center"
            allowFontScaling={false}
            style={styles.elapsedTime}
          />
          <Caption $align="center">of {formatTime(MAX_DURATION_MS)}</Caption>
        </Column>
        <LevelHistory levels={status === 'ready' ? INITIAL_LEVELS : levels} />
        {!hasStopped && (
          <LevelMeter
            level={status === 'recording' ? levels[levels.length - 1] : 0}
          />
        )}
      </Display>
    </RecorderLayout>
  );
}

const styles = StyleSheet.create({ elapsedTime: { fontSize: 72 } });

const Display = styled(Fill)`
  justify-content: center;
`;
