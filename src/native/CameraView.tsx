import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type * as VisionCamera from 'react-native-vision-camera';
import type { CameraViewProps } from '../services/cameraView';
import { startVideoRecording, type VideoRecording } from './videoRecording';

/** 30 MB a minute. Separation requires free space in proportion to the source's size. */
const VIDEO_BITS_PER_SECOND = 4_000_000;

export function createCameraView({
  Camera,
  CommonResolutions,
  useVideoOutput,
}: typeof VisionCamera) {
  return function CameraView({
    ref,
    position,
    onReady,
    onUnavailable,
  }: CameraViewProps) {
    const videoOutput = useVideoOutput({
      enableAudio: true,
      targetResolution: CommonResolutions.HD_16_9,
      targetBitRate: VIDEO_BITS_PER_SECOND,
    });
    const isSessionRunning = useRef(false);
    const recording = useRef<Promise<VideoRecording> | null>(null);

    useImperativeHandle(
      ref,
      () => ({
        async startRecording(options) {
          recording.current = startVideoRecording(videoOutput, options);
          try {
            await recording.current;
          } catch (error) {
            recording.current = null;
            throw error;
          }
        },

        async stopRecording() {
          if (!recording.current) {
            throw new Error(
              'stopRecording was called with no active recording',
            );
          }
          try {
            return await (await recording.current).stop();
          } finally {
            recording.current = null;
          }
        },
      }),
      [videoOutput],
    );

    return (
      <Camera
        style={StyleSheet.absoluteFill}
        isActive
        device={position}
        outputs={[videoOutput]}
        onStarted={() => {
          isSessionRunning.current = true;
          onReady();
        }}
        onStopped={() => {
          isSessionRunning.current = false;
        }}
        onConfigured={() => {
          // A change of position reconfigures the session without restarting it.
          if (isSessionRunning.current) {
            onReady();
          }
        }}
        onError={() => {
          // A failure during a recording ends it, and is reported as an interruption.
          if (!recording.current) {
            onUnavailable();
          }
        }}
      />
    );
  };
}
