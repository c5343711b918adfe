import { z } from 'zod';
import { CHORD_MODES } from './chords';
import { EXPORT_FORMATS } from './exportJob';

/** Parses stored settings. A missing or invalid value becomes its default. */
export const settingsSchema = z.object({
  theme: z.enum(['dark', 'light', 'system']).catch('dark'),
  exportFormat: z.enum(EXPORT_FORMATS).catch('m4a'),
  chordMode: z.enum(CHORD_MODES).catch('names'),
  chordInstrument: z.enum(['guitar', 'piano']).catch('guitar'),
  sortOrder: z.enum(['newest', 'recent', 'title']).catch('newest'),
});

export type Settings = z.infer<typeof settingsSchema>;
