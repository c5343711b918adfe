declare module '@ffmpeg/core' {
  interface DeviceOperations {
    write(
      stream: unknown,
      heap: Int8Array,
      offset: number,
      length: number,
    ): number;
  }

  export interface FfmpegCore {
    /** Returns the exit code. */
    exec(...commandArguments: string[]): number;
    ffprobe(...commandArguments: string[]): void;
    setLogger(
      logger: (line: { type: 'stdout' | 'stderr'; message: string }) => void,
    ): void;
    FS: {
      readFile(path: string): Uint8Array<ArrayBuffer>;
      writeFile(
        path: string,
        bytes: Uint8Array,
        options: { canOwn: boolean },
      ): void;
      makedev(majorNumber: number, minorNumber: number): number;
      registerDevice(deviceId: number, operations: DeviceOperations): void;
      mkdev(path: string, deviceId: number): void;
    };
  }

  export default function createFfmpegCore(options: {
    instantiateWasm(
      imports: WebAssembly.Imports,
      onInstance: (instance: WebAssembly.Instance) => void,
    ): void;
  }): Promise<FfmpegCore>;
}
