/** Each method also resolves when the user dismisses the sheet. */
export interface ShareSheet {
  /** Every path must be inside the cache directory. */
  shareFiles(paths: readonly string[], mimeType: string): Promise<void>;
  shareText(title: string, text: string): Promise<void>;
}
