import { useState } from 'react';
import styled from 'styled-components/native';
import { MAX_DURATION_MS } from '../../domain/project';
import { formatTime } from '../../format/time';
import { useServices } from '../../state/StoresContext';
import { Caption, Column, Fill, NumericText } from '../../theme/primitives';
import { LevelHistory } from './LevelHistory';
import { convertPeakToLevel, LevelMeter } from './LevelMeter';
import { RecorderLayout } from './RecorderLayout';
import { useTake } from './useTake';

const INITIAL_LEVELS: number[] = new Array(56).fill(0);

export function AudioRecorder() {
  const { audioRecorder } = useServices();
  const take = useTake();
  const [levels, setLevels] = useState(INITIAL_LEVELS);
  const isRecording = take.status === 'recording';

  function appendLevel(peak: number) {
    setLevels(previous => [...previous.slice(1), convertPeakToLevel(peak)]);
  }

  function startTake() {
    setLevels(INITIAL_LEVELS);
    take.startTake({
      startRecording: options =>
        audioRecorder.startRecording({ ...options, onLevel: appendLevel }),
      stopRecording: () => audioRecorder.stopRecording(),
    });
  }

  return (
    <RecorderLayout take={take} canStart onStart={startTake}>
      <Display $gap={24}>
        <Column>
          <ElapsedTime role="timer" $weight="light" $align="center">
            {take.stopReason === 'appExit'
              ? '–:––'
              : formatTime(take.elapsedMs)}
          </ElapsedTime>
          <Caption $align="center">of {formatTime(MAX_DURATION_MS)}</Caption>
        </Column>
        <LevelHistory
          levels={take.status === 'ready' ? INITIAL_LEVELS : levels}
        />
        <LevelMeter level={isRecording ? levels[levels.length - 1] : 0} />
      </Display>
    </RecorderLayout>
  );
}

const Display = styled(Fill)`
  justify-content: center;
`;

const ElapsedTime = styled(NumericText).attrs({ allowFontScaling: false })`
  font-size: 72px;
`;
