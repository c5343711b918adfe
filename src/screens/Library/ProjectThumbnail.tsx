import { useCallback } from 'react';
import { Image, StyleSheet } from 'react-native';
import styled, { ThemeProvider } from 'styled-components/native';
import { Icon } from '../../components/Icon';
import type { Project } from '../../domain/project';
import { BASE_TRACK_KINDS } from '../../domain/tracks';
import { resolveUri } from '../../jobs/storage/projectFiles';
import { useServices } from '../../state/StoresContext';
import { useAsyncValue } from '../../state/useAsyncValue';
import { DARK_THEME, type ColorName } from '../../theme/themes';
import { RADII } from '../../theme/tokens';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 34;

export function ProjectThumbnail({ project }: { project: Project }) {
  if (project.mediaType === 'video') {
    return (
      <Frame>
        {project.thumbnailUri !== null && (
          <VideoFrame uri={project.thumbnailUri} />
        )}
        <ThemeProvider theme={DARK_THEME}>
          <PlayMark>
            <Icon name="play" size={18} />
          </PlayMark>
        </ThemeProvider>
      </Frame>
    );
  }

  const { previewLevels, state } = project;
  return (
    <Frame>
      {previewLevels.map((level, index) => {
        const kindIndex = Math.floor(
          (index / previewLevels.length) * BASE_TRACK_KINDS.length,
        );
        return (
          <LevelBar
            key={index}
            $color={
              state === 'separated'
                ? BASE_TRACK_KINDS[kindIndex]
                : 'textSecondary'
            }
            style={{ height: Math.max(level * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT) }}
          />
        );
      })}
    </Frame>
  );
}

function VideoFrame({ uri }: { uri: string }) {
  const { fileSystem } = useServices();
  const [url] = useAsyncValue(
    useCallback(
      () => fileSystem.getFileUrl(resolveUri(fileSystem, uri)),
      [fileSystem, uri],
    ),
  );
  return (
    url.status === 'ready' && (
      <Image source={{ uri: url.value }} style={StyleSheet.absoluteFill} />
    )
  );
}

const Frame = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 1.5px;
  width: 60px;
  height: 60px;
  overflow: hidden;
  border-radius: ${RADII.control}px;
  background-color: ${({ theme }) => theme.colors.panel};
`;

const LevelBar = styled.View<{ $color: ColorName }>`
  width: 2px;
  border-radius: 1px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const PlayMark = styled.View`
  padding: 5px;
  border-radius: 16px;
  background-color: ${({ theme }) => theme.colors.backdrop};
`;
