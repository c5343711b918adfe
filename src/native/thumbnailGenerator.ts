import { unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { Images } from 'react-native-nitro-image';
import type { ThumbnailGenerator } from '../services/thumbnailGenerator';
import { convertPathToUrl } from './fileUrl';

/** The first frame is often black. Both platforms take the nearest key frame. */
const FRAME_TIME_MS = 1000;
const LONG_EDGE_PIXELS = 384;
const JPEG_QUALITY = 80;

export const thumbnailGenerator: ThumbnailGenerator = {
  async createThumbnail(videoPath, outputPath) {
    const { path: framePath } = await createThumbnail({
      // The library expects a plain path on iOS and a URL on Android.
      url: Platform.OS === 'ios' ? videoPath : convertPathToUrl(videoPath),
      timeStamp: FRAME_TIME_MS,
    });
    try {
      // On iOS the library ignores its size limit for local files.
      const frame = await Images.loadFromFileAsync(framePath);
      const scale = LONG_EDGE_PIXELS / Math.max(frame.width, frame.height);
      const thumbnail = await frame.resizeAsync(
        Math.round(frame.width * scale),
        Math.round(frame.height * scale),
      );
      await thumbnail.saveToFileAsync(outputPath, 'jpg', JPEG_QUALITY);
    } finally {
      await unlink(framePath);
    }
  },
};
