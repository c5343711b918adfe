export interface M4aEncoder {
  encodeM4a(wavPath: string, outputPath: string): Promise<void>;
}
