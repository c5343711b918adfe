import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { CameraViewProps } from '../../src/services/cameraView';
import type { FileSystem } from '../../src/services/fileSystem';
import { recordStream, stopStream, UNPROCESSED_AUDIO } from './streamRecording';

const FACING_MODES = { front: 'user', back: 'environment' };

export function createCameraView(fileSystem: FileSystem) {
  return function CameraView({
    ref,
    position,
    onReady,
    onUnavailable,
  }: CameraViewProps) {
    const videoRef = useRef<HTMLVideoElement>(null);
    const reportUnavailable = useEffectEvent(onUnavailable);

    useEffect(() => {
      const video = videoRef.current!;
      const request = navigator.mediaDevices.getUserMedia({
        audio: UNPROCESSED_AUDIO,
        video: { facingMode: FACING_MODES[position] },
      });
      request.then(
        stream => {
          video.srcObject = stream;
        },
        () => reportUnavailable(),
      );
      return () => {
        request.then(stopStream, () => {});
      };
    }, [position]);

    useImperativeHandle(
      ref,
      () => {
        let saveRecording: () => Promise<string>;
        return {
          async startRecording(options) {
            const stream = videoRef.current!.srcObject as MediaStream;
            saveRecording = recordStream(fileSystem, stream, options);
          },
          stopRecording: () => saveRecording(),
        };
      },
      [],
    );

    return (
      <video
        ref={videoRef}
        className="camera-preview"
        autoPlay
        muted
        playsInline
        onLoadedData={onReady}
      />
    );
  };
}
