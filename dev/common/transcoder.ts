import createFfmpegCore, { type FfmpegCore } from '@ffmpeg/core';
import { transfer } from 'comlink';

/** Describes the first audio stream of a file. */
export interface AudioStreamInfo {
  /** FFmpeg's demuxer name. It is "mov" for every ISO and QuickTime container. */
  container: string;
  codec: string;
  sampleRate: number;
  channelCount: number;
  packetCount: number;
  durationMs: number;
}

/** The API of the worker that runs FFmpeg. */
export type Transcoder = ReturnType<typeof createTranscoder>;

const MUXER_NAMES = { m4a: 'ipod', mp4: 'mp4' };
const THUMBNAIL_WIDTH = 192;
const OUTPUT_DEVICE_MAJOR_NUMBER = 80;

export function createTranscoder(wasmModule: Promise<WebAssembly.Module>) {
  /** Each command gets a new instance, because FFmpeg leaves global state behind. */
  async function openInput(input: Uint8Array) {
    const compiledModule = await wasmModule;
    const core = await createFfmpegCore({
      instantiateWasm: (imports, onInstance) =>
        WebAssembly.instantiate(compiledModule, imports).then(onInstance),
    });
    const log = { stdout: '', stderr: '' };
    core.setLogger(({ type, message }) => {
      log[type] += `${message}\n`;
    });
    core.FS.writeFile('input', input, { canOwn: true });

    function runFfmpeg(options: string) {
      const command = `-v error -i input ${options} output`;
      if (core.exec(...command.split(' ')) !== 0) {
        throw new Error(`ffmpeg ${command} failed: ${log.stderr}`);
      }
    }

    function runFfprobe(options: string) {
      core.ffprobe(...`-v error -of json ${options} input`.split(' '));
      return JSON.parse(log.stdout);
    }

    return { core, runFfmpeg, runFfprobe };
  }

  async function convertFile(input: Uint8Array, options: string) {
    const { core, runFfmpeg } = await openInput(input);
    runFfmpeg(options);
    const output = core.FS.readFile('output');
    return transfer(output, [output.buffer]);
  }

  return {
    convertFile,

    /** Returns null when `input` has an unknown format or no audio stream. */
    async probeAudio(input: Uint8Array): Promise<AudioStreamInfo | null> {
      const { runFfprobe } = await openInput(input);
      const { format, streams: [stream] = [] } = runFfprobe(
        '-show_format -show_streams -select_streams a:0 -count_packets',
      );
      return stream === undefined
        ? null
        : {
            container: format.format_name.split(',')[0],
            codec: stream.codec_name,
            sampleRate: Number(stream.sample_rate),
            channelCount: stream.channels,
            packetCount: Number(stream.nb_read_packets ?? 0),
            durationMs: Number(stream.duration ?? 0) * 1000,
          };
    },

    /** Returns one buffer of float32 samples per channel. */
    async decodeAudio(
      input: Uint8Array,
      sampleRate: number,
      channelCount: number,
    ): Promise<ArrayBuffer[]> {
      const { core, runFfmpeg } = await openInput(input);
      const blocks = captureOutput(core);
      runFfmpeg(`-map 0:a:0 -ar ${sampleRate} -ac ${channelCount} -f f32le`);
      const buffers = deinterleaveBlocks(blocks, channelCount);
      return transfer(buffers, buffers);
    },

    /** Encodes the audio as AAC, and copies any video stream. */
    encodeAac: (input: Uint8Array, container: keyof typeof MUXER_NAMES) =>
      convertFile(
        input,
        `-c:v copy -c:a aac -aac_coder fast -b:a 192k -f ${MUXER_NAMES[container]}`,
      ),

    extractThumbnail: (input: Uint8Array) =>
      convertFile(
        input,
        `-map 0:v:0 -frames:v 1 -vf scale=${THUMBNAIL_WIDTH}:-2 -f mjpeg`,
      ),

    /** Returns an H.264 and AAC file that plays `input` and draws its waveform. */
    renderWaveformVideo: (input: Uint8Array) =>
      convertFile(
        input,
        '-filter_complex showwaves=size=480x270:rate=15:mode=cline:draw=full:colors=CadetBlue|CadetBlue -pix_fmt yuv420p -preset ultrafast -aac_coder fast -f mp4',
      ),
  };
}

/** Collects the output in blocks. A regular file would be copied each time it grows. */
function captureOutput({ FS }: FfmpegCore): Float32Array[] {
  const blocks: Float32Array[] = [];
  const deviceId = FS.makedev(OUTPUT_DEVICE_MAJOR_NUMBER, 0);
  FS.registerDevice(deviceId, {
    write(_stream, heap, offset, length) {
      blocks.push(new Float32Array(heap.slice(offset, offset + length).buffer));
      return length;
    },
  });
  FS.mkdev('output', deviceId);
  return blocks;
}

/** A block may end in the middle of a frame. */
function deinterleaveBlocks(
  blocks: readonly Float32Array[],
  channelCount: number,
): ArrayBuffer[] {
  const sampleCount = blocks.reduce((sum, block) => sum + block.length, 0);
  return Array.from({ length: channelCount }, (_, channelIndex) => {
    const channel = new Float32Array(sampleCount / channelCount);
    let frameIndex = 0;
    let sampleIndex = channelIndex;
    for (const block of blocks) {
      for (; sampleIndex < block.length; sampleIndex += channelCount) {
        channel[frameIndex++] = block[sampleIndex];
      }
      sampleIndex -= block.length;
    }
    return channel.buffer;
  });
}
