export const EXPORT_FORMATS = ['wav', 'm4a'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** What the user chose in the Export sheet. */
export interface ExportRequest {
  projectId: string;
  /** Empty when `mixdown` is true. */
  trackIds: string[];
  /** Whether to render mute, solo, volume, speed and pitch into one file. */
  mixdown: boolean;
  /** Whether to export only the A/B range. */
  loopOnly: boolean;
  format: ExportFormat;
}

export interface ExportJob extends ExportRequest {
  id: string;
  status: 'rendering' | 'done' | 'failed';
  /** The directory of the rendered files, relative to the cache directory. */
  outputUri: string | null;
}
