import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type { VideoViewProps } from '../../src/services/videoView';
import { getFile } from './storageHandles';

export function VideoView({
  ref,
  path,
  isPlaying,
  rate,
  onLoad,
  onProgress,
  onError,
}: VideoViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [url, setUrl] = useState<string>();
  const reportError = useEffectEvent(onError);

  useImperativeHandle(
    ref,
    () => ({
      seekTo(positionMs) {
        videoRef.current!.currentTime = positionMs / 1000;
      },
    }),
    [],
  );

  useEffect(() => {
    getFile(path).then(
      file => setUrl(URL.createObjectURL(file)),
      () => reportError(),
    );
  }, [path]);

  useEffect(() => {
    const video = videoRef.current!;
    video.playbackRate = rate;
    if (isPlaying && url !== undefined) {
      // `play` rejects when a pause follows at once. The error event reports real failures.
      video.play().catch(() => {});
    } else {
      video.pause();
    }
  }, [url, isPlaying, rate]);

  return (
    <video
      ref={videoRef}
      src={url}
      muted
      playsInline
      onLoadedData={onLoad}
      onTimeUpdate={({ currentTarget }) =>
        onProgress(currentTarget.currentTime * 1000)
      }
      onError={onError}
    />
  );
}
