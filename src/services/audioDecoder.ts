export interface DecodedAudio {
  sampleRate: number;
  /** One array per channel of the file, in the file's channel order. */
  channels: Float32Array[];
}

/**
 * Check a file's signature before passing it: the phone's decoder can abort the
 * process on an unknown format. It reads ISO and QuickTime containers only under
 * the extensions .mp4, .m4a and .aac, and other formats only under any other.
 */
export interface AudioDecoder {
  /** Returns 0 when the file does not state its length. */
  getDurationMs(path: string): Promise<number>;
  /** Decodes the whole file at `sampleRate`, or by default at the file's own rate. */
  decodeFile(path: string, sampleRate?: number): Promise<DecodedAudio>;
}
