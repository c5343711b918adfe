import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Touchable } from '../../../components/Touchable';
import { resolveUri } from '../../../jobs/projectFiles';
import { useServices } from '../../../state/StoresContext';
import { useOpenProject } from '../../../state/useOpenProject';
import { RADII } from '../../../theme/tokens';
import { useVideoSync } from './useVideoSync';

// Fractions of the window's height.
const NORMAL_HEIGHT = 0.24;
const ENLARGED_HEIGHT = 0.52;

/** The project's picture, muted and in sync with the mix. A tap enlarges it. */
export function VideoPane() {
  const { VideoView, fileSystem } = useServices();
  const sourceUri = useOpenProject(project => project.sourceUri);
  const syncProps = useVideoSync();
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
      aria-label={isEnlarged ? 'Shrink video' : 'Enlarge video'}
      style={{
        height: height * (isEnlarged ? ENLARGED_HEIGHT : NORMAL_HEIGHT),
      }}
      onPress={() => setIsEnlarged(!isEnlarged)}
    >
      <VideoView
        {...syncProps}
        path={resolveUri(fileSystem, sourceUri)}
        onError={() => setHasFailed(true)}
      />
      <SizeIndicator>
        <Icon name={isEnlarged ? 'arrow-collapse' : 'arrow-expand'} size={16} />
      </SizeIndicator>
    </Frame>
  );
}

const Frame = styled(Touchable)`
  overflow: hidden;
  border-radius: ${RADII.card}px;
  background-color: ${({ theme }) => theme.colors.panel};
`;

const SizeIndicator = styled.View`
  position: absolute;
  right: 8px;
  bottom: 8px;
  padding: 6px;
  border-radius: ${RADII.control}px;
  background-color: ${({ theme }) => theme.colors.field};
`;
