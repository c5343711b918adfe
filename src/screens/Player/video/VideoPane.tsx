import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { resolveUri } from '../../../jobs/storage/projectFiles';
import { useServices } from '../../../state/StoresContext';
import { useOpenProject } from '../../../state/useOpenProject';
import { RADII } from '../../../theme/tokens';
import { useIsPortrait } from './useIsPortrait';
import { useVideoSync } from './useVideoSync';

// Fractions of the window's height.
const NORMAL_HEIGHT = 0.24;
const ENLARGED_HEIGHT = 0.52;

/** The project's picture, muted and in sync with the mix. A portrait video can be enlarged. */
export function VideoPane() {
  const { VideoView, fileSystem } = useServices();
  const sourceUri = useOpenProject(project => project.sourceUri);
  const syncProps = useVideoSync();
  const isPortrait = useIsPortrait();
  const { height } = useWindowDimensions();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Notice
        color="warning"
        icon="video-off-outline"
        message="The video can’t be shown"
        detail="You can still practise with its sound."
      >
        <Button
          label="Retry"
          aria-label="Retry video"
          onPress={() => setHasFailed(false)}
        />
      </Notice>
    );
  }

  return (
    <Frame
      style={{
        height: height * (isEnlarged ? ENLARGED_HEIGHT : NORMAL_HEIGHT),
      }}
    >
      <VideoView
        {...syncProps}
        path={resolveUri(fileSystem, sourceUri)}
        onError={() => setHasFailed(true)}
      />
      {isPortrait && (
        <SizeButton
          variant="plain"
          icon={isEnlarged ? 'arrow-collapse' : 'arrow-expand'}
          aria-label={isEnlarged ? 'Shrink video' : 'Enlarge video'}
          onPress={() => setIsEnlarged(!isEnlarged)}
        />
      )}
    </Frame>
  );
}

const Frame = styled.View`
  overflow: hidden;
  border-radius: ${RADII.card}px;
  background-color: ${({ theme }) => theme.colors.panel};
`;

const SizeButton = styled(Button)`
  position: absolute;
  right: 0;
  bottom: 0;
`;
