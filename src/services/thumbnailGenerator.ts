export interface ThumbnailGenerator {
  /** Writes a small JPEG of an early frame of the video. */
  createThumbnail(videoPath: string, outputPath: string): Promise<void>;
}
