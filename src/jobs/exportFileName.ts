import sanitizeFileName from 'sanitize-filename';
import type { ExportFormat } from '../domain/exportJob';
import { getBaseKind, TRACK_NAMES, type Track } from '../domain/tracks';

/** Both Guitar and Other have a "Remaining Other", so its label names the parent. */
export function getTrackLabel(track: Track, tracks: readonly Track[]): string {
  const name = TRACK_NAMES[track.kind];
  return track.kind === 'remaining_other'
    ? `${name} (${TRACK_NAMES[getBaseKind(track, tracks)]})`
    : name;
}

/** Returns "Title - Label.format", valid on every common file system. */
export function createExportFileName(
  title: string,
  label: string,
  format: ExportFormat,
): string {
  const suffix = ` - ${replaceReservedCharacters(label)}.${format}`;
  // The sanitizer truncates to 255 bytes. Putting the suffix first makes it cut the title.
  const shortenedTitle = replaceReservedCharacters(suffix + title)
    .slice(suffix.length)
    .replace(/^[.\s]+/, '');
  return (shortenedTitle || 'Untitled') + suffix;
}

function replaceReservedCharacters(text: string): string {
  return sanitizeFileName(text, { replacement: ' ' })
    .replace(/\s+/g, ' ')
    .trimEnd();
}
