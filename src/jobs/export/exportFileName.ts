import sanitizeFileName from 'sanitize-filename';

/** Returns "Title - Label.extension", valid on every common file system. */
export function createExportFileName(
  title: string,
  label: string,
  extension: string,
): string {
  const suffix = ` - ${replaceReservedCharacters(label)}.${extension}`;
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
