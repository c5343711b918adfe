import type { SplittableKind } from './tracks';

export type DetailModelStatus = 'absent' | 'downloading' | 'ready' | 'failed';

export interface DetailModel {
  id: string;
  /** The parent tracks that the model splits. */
  targets: SplittableKind[];
  version: string;
  sizeBytes: number;
  sha256: string;
  /** Relative to the documents directory. Set while `status` is `ready`. */
  localPath: string | null;
  status: DetailModelStatus;
}

export const DETAIL_MODEL_NAMES: Record<SplittableKind, string> = {
  vocals: 'Vocal detail',
  guitar: 'Guitar detail',
  other: 'Instrument detail',
};
