import type { ChordMode } from '../domain/chords';
import type { ExportFormat } from '../domain/exportJob';
import type { Option } from './SegmentedControl';

// The choices that Settings shares with the screen that they apply to.

export const CHORD_MODE_OPTIONS: Option<ChordMode>[] = [
  { value: 'names', label: 'Names' },
  { value: 'numbers', label: 'Numbers' },
];

export const EXPORT_FORMAT_OPTIONS: Option<ExportFormat>[] = [
  { value: 'wav', label: 'WAV' },
  { value: 'm4a', label: 'M4A' },
];
