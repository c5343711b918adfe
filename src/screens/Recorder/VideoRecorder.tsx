import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { MAX_DURATION_MS } from '../../domain/project';
import { formatTime } from '../../format/time';
import type { CameraPosition } from '../../services/cameraView';
import type { Recorder } from '../../services/recorder';
import { useServices, useTakeStore } from '../../state/StoresContext';
import { Caption, Card, Fill, Row } from '../../theme/primitives';
import { RADII } from '../../theme/tokens';
import { ElapsedTime } from './ElapsedTime';
import { RecorderLayout } from './RecorderLayout';

export function VideoRecorder() {
  const { CameraView } = useServices();
  const hasTake = useTakeStore(state => state.status !== 'ready');
  const startTake = useTakeStore(state => state.startTake);
  const cameraRef = useRef<Recorder>(null);
  const [position, setPosition] = useState<CameraPosition>('back');
  const [cameraStatus, setCameraStatus] = useState<
    'starting' | 'ready' | 'unavailable'
  >('starting');
  const otherPosition = position === 'back' ? 'front' : 'back';

  function startVideoTake() {
    if (cameraRef.current) {
      startTake(cameraRef.current);
    }
  }

  function switchCamera() {
    setCameraStatus('starting');
    setPosition(otherPosition);
  }

  return (
    <RecorderLayout
      onStart={cameraStatus === 'ready' ? startVideoTake : undefined}
    >
      <Preview>
        <CameraView
          ref={cameraRef}
          position={position}
          onReady={() => setCameraStatus('ready')}
          onUnavailable={() => setCameraStatus('unavailable')}
        />
        {cameraStatus === 'unavailable' && (
          <Card style={StyleSheet.absoluteFill}>
            <EmptyState
              illustration={
                <Icon
                  name="video-off-outline"
                  color="textSecondary"
                  size={48}
                />
              }
              title="No camera available"
              description={`Close other apps that use the camera, or try the ${otherPosition} camera.`}
            />
          </Card>
        )}
      </Preview>
      <Row $gap={8}>
        <ElapsedTime $size="display" />
        <Fill>
          <Caption>of {formatTime(MAX_DURATION_MS)}</Caption>
        </Fill>
        <Button
          variant="neutral"
          icon="camera-flip-outline"
          label="Flip"
          aria-label={`Flip to ${otherPosition} camera`}
          disabled={hasTake}
          onPress={switchCamera}
        />
      </Row>
    </RecorderLayout>
  );
}

const Preview = styled.View`
  flex: 1;
  overflow: hidden;
  border-radius: ${RADII.card}px;
  background-color: ${({ theme }) => theme.colors.panel};
`;
