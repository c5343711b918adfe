import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import type { VideoViewProps } from '../services/videoView';
import { convertPathToUrl } from './fileUrl';

const PROGRESS_INTERVAL_MS = 250;

/** `disableFocus` covers Android. AppDelegate.swift keeps the library off the iOS audio session. */
export function VideoView({
  ref,
  path,
  isPlaying,
  rate,
  onLoad,
  onProgress,
  onError,
}: VideoViewProps) {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri: convertPathToUrl(path) }), [path]);

  useImperativeHandle(
    ref,
    () => ({ seekTo: positionMs => videoRef.current?.seek(positionMs / 1000) }),
    [],
  );

  return (
    <Video
      ref={videoRef}
      style={styles.video}
      source={source}
      resizeMode="contain"
      muted
      disableFocus
      allowsExternalPlayback={false}
      paused={!isPlaying}
      rate={rate}
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onLoad={() => onLoad()}
      onProgress={({ currentTime }) => onProgress(currentTime * 1000)}
      onError={() => onError()}
    />
  );
}

const styles = StyleSheet.create({
  // On Android, a touch that targets the player's view never reaches a parent Pressable.
  video: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
