import { transfer, type Remote } from 'comlink';
import type { Services } from '../../src/services';
import { readWholeFile, type FileSystem } from '../../src/services/fileSystem';
import type { AudioStreamInfo, Transcoder } from './transcoder';

// react-native-audio-api selects a decoder by extension. The patterns match "container/codec".
const FFMPEG_EXTENSIONS = /\.(mp4|m4a|aac)$/i;
// The phone's FFmpeg build gets its raw AAC demuxer as a dependency of HLS.
const FFMPEG_FORMATS = /^(mov\/(aac|alac|mp3|flac)|aac\/aac)$/;
const MINIAUDIO_FORMATS =
  /^(mp3\/mp[123]|flac\/flac|ogg\/(vorbis|opus|flac)|(wav|w64|aiff)\/(ad)?pcm_\w+)$/;

/** The FFmpeg-based services. The decoder accepts only what the phone's decoder does. */
export function createMediaServices(
  fileSystem: FileSystem,
  getTranscoder: () => Remote<Transcoder>,
): Pick<Services, 'audioDecoder' | 'm4aEncoder' | 'thumbnailGenerator'> {
  async function readInput(path: string): Promise<Uint8Array> {
    const bytes = await readWholeFile(fileSystem, path);
    return transfer(bytes, [bytes.buffer]);
  }

  async function probeSupportedAudio(path: string): Promise<AudioStreamInfo> {
    const stream = await getTranscoder().probeAudio(await readInput(path));
    if (stream === null || stream.channelCount === 0) {
      throw new Error(`path ${path} has no readable audio stream`);
    }
    const format = `${stream.container}/${stream.codec}`;
    const supportedFormats = FFMPEG_EXTENSIONS.test(path)
      ? FFMPEG_FORMATS
      : MINIAUDIO_FORMATS;
    if (!supportedFormats.test(format)) {
      throw new Error(
        `format ${format} is unsupported under the extension of ${path}`,
      );
    }
    return stream;
  }

  return {
    audioDecoder: {
      async getDurationMs(path) {
        const stream = await probeSupportedAudio(path);
        return stream.codec === 'mp3'
          ? getMp3DurationMs(stream)
          : stream.durationMs;
      },

      async decodeFile(path, targetSampleRate) {
        const stream = await probeSupportedAudio(path);
        const sampleRate = targetSampleRate ?? stream.sampleRate;
        const buffers = await getTranscoder().decodeAudio(
          await readInput(path),
          sampleRate,
          stream.channelCount,
        );
        const channels = buffers.map(buffer => new Float32Array(buffer));
        return { sampleRate, channels };
      },
    },

    m4aEncoder: {
      encodeM4a: async (wavPath, outputPath) =>
        fileSystem.writeFile(
          outputPath,
          await getTranscoder().encodeAac(await readInput(wavPath), 'm4a'),
        ),
    },

    thumbnailGenerator: {
      createThumbnail: async (videoPath, outputPath) =>
        fileSystem.writeFile(
          outputPath,
          await getTranscoder().extractThumbnail(await readInput(videoPath)),
        ),
    },
  };
}

/** The phone counts an MP3's packets, whereas FFmpeg may estimate from the bit rate. */
function getMp3DurationMs({ packetCount, sampleRate }: AudioStreamInfo) {
  const framesPerPacket = sampleRate < 32000 ? 576 : 1152;
  return (packetCount * framesPerPacket * 1000) / sampleRate;
}
