import { createId } from '../domain/id';
import type { FileSystem } from '../services/fileSystem';
import {
  getDownloadDirectory,
  type ManifestEntry,
  type ModelSource,
} from '../services/modelSource';
import { parseManifest, resolveUrl } from './manifest';
import { sendGetRequest } from './sendGetRequest';

/**
 * React Native decodes a whole response from base64 on the JS thread, so a model arrives
 * in ranges that each decode in about 12 ms.
 */
export const RANGE_SIZE_BYTES = 62_500;

const HTTP_PARTIAL_CONTENT = 206;

/** `hostUrl` is the absolute URL of the directory that holds `manifest.json`. */
export function createHttpModelSource(
  hostUrl: string,
  fileSystem: FileSystem,
): ModelSource {
  let latestManifest: ManifestEntry[] | null = null;

  async function getManifest(signal?: AbortSignal) {
    const { data } = await sendGetRequest(
      resolveUrl('manifest.json', hostUrl),
      {
        // A cached manifest would hide a lost connection, and could hold an old hash.
        headers: { 'Cache-Control': 'no-cache' },
        signal,
      },
    );
    latestManifest = parseManifest(data, hostUrl);
    return latestManifest;
  }

  async function downloadRanges(
    { url, sizeBytes }: ManifestEntry,
    path: string,
    onProgress: (progress: number) => void,
    signal: AbortSignal,
  ) {
    await fileSystem.writeFile(path, new Uint8Array(0));
    for (let start = 0; start < sizeBytes; start += RANGE_SIZE_BYTES) {
      const end = Math.min(start + RANGE_SIZE_BYTES, sizeBytes);
      const reportProgress = (byteCount: number) =>
        onProgress(Math.min((start + byteCount) / sizeBytes, 1));
      const { status, data } = await sendGetRequest<ArrayBuffer>(url, {
        headers: { Range: `bytes=${start}-${end - 1}` },
        responseType: 'arraybuffer',
        signal,
        onBytesReceived: reportProgress,
      });
      reportProgress(data.byteLength);

      // A host that ignores Range sends the whole file.
      if (status !== HTTP_PARTIAL_CONTENT) {
        await fileSystem.writeFile(path, new Uint8Array(data));
        return;
      }
      await fileSystem.appendBytes(path, new Uint8Array(data));
    }
  }

  return {
    getManifest,

    async download(id, onProgress, signal) {
      const manifest = latestManifest ?? (await getManifest(signal));
      const entry = manifest.find(candidate => candidate.id === id);
      if (entry === undefined) {
        throw new RangeError(`id ${id} matches no manifest entry`);
      }

      const directory = getDownloadDirectory(fileSystem);
      const path = `${directory}/${createId()}`;
      await fileSystem.makeDirectory(directory);
      try {
        await downloadRanges(entry, path, onProgress, signal);
        return path;
      } catch (error) {
        await fileSystem.removePath(path);
        throw error;
      }
    },
  };
}
