import { z } from 'zod';
import { SPLITTABLE_KINDS } from '../domain/tracks';
import type { ManifestEntry } from '../services/modelSource';

/** A model is loaded into memory whole, so a larger one could not run. */
const MAX_MODEL_SIZE_BYTES = 200e6;
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:/i;
const ORIGIN_PATTERN = /^https?:\/\/[^/]+/;
/** Loopback, private IPv4 ranges and multicast DNS names. */
const DEVELOPMENT_HOST_PATTERN =
  /^http:\/\/(localhost|\[::1\]|[\w-]+\.local|(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)(:\d+)?(\/|$)/;

/** A later release of the app may add targets, with other limits on their entries. */
const manifestSchema = z.array(
  z.looseObject({
    targets: z
      .array(z.string())
      .transform(targets =>
        SPLITTABLE_KINDS.filter(kind => targets.includes(kind)),
      ),
  }),
);

const entrySchema = z.object({
  id: z.string().regex(/^[a-z\d][\w.-]{0,63}$/i),
  targets: z.array(z.enum(SPLITTABLE_KINDS)),
  version: z.string().min(1).max(32),
  sizeBytes: z.number().int().positive().max(MAX_MODEL_SIZE_BYTES),
  sha256: z
    .string()
    .regex(/^[\da-f]{64}$/i)
    .toLowerCase(),
  url: z.string().min(1),
});

/** Omits the models that split no known track, validates the rest and makes their URLs absolute. */
export function parseManifest(json: unknown, hostUrl: string): ManifestEntry[] {
  return manifestSchema
    .parse(json)
    .filter(({ targets }) => targets.length > 0)
    .map(entry => entrySchema.parse(entry))
    .map(entry => ({ ...entry, url: resolveUrl(entry.url, hostUrl) }));
}

/**
 * Resolves `url` against the directory `hostUrl`, which React Native's URL class does
 * incorrectly. Throws unless the result is HTTPS or on a development `hostUrl`'s origin.
 */
export function resolveUrl(url: string, hostUrl: string): string {
  const origin = ORIGIN_PATTERN.exec(hostUrl)?.[0];
  const base = url.startsWith('/') ? origin : hostUrl.replace(/\/?$/, '/');
  const absoluteUrl = SCHEME_PATTERN.test(url) ? url : `${base}${url}`;

  const isOnDevelopmentHost =
    DEVELOPMENT_HOST_PATTERN.test(hostUrl) &&
    absoluteUrl.startsWith(`${origin}/`);
  if (!absoluteUrl.startsWith('https://') && !isOnDevelopmentHost) {
    throw new RangeError(`url ${absoluteUrl} does not use HTTPS`);
  }
  return absoluteUrl;
}
