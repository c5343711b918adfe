import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { SPLITTABLE_KINDS, type SplittableKind } from '../../src/domain/tracks';
import type { ManifestEntry } from '../../src/services/modelSource';
import { computeSha256 } from '../node/fileSystem';

export const MANIFEST_FILE_NAME = 'manifest.json';

const VERSION_LENGTH = 8;

export function getDetailModelPath(
  modelDirectory: string,
  kind: SplittableKind,
): string {
  return join(modelDirectory, `${kind}.tflite`);
}

/** A model's version and URL derive from its hash, so a cache never serves stale weights. */
export function buildManifest(
  modelDirectory: string,
): Promise<ManifestEntry[]> {
  return Promise.all(
    SPLITTABLE_KINDS.map(async kind => {
      const path = getDetailModelPath(modelDirectory, kind);
      const id = `${kind}-detail`;
      const sha256 = await computeSha256(path);
      const version = sha256.slice(0, VERSION_LENGTH);
      return {
        id,
        targets: [kind],
        version,
        sizeBytes: (await stat(path)).size,
        sha256,
        url: `${id}-${version}.tflite`,
      };
    }),
  );
}
