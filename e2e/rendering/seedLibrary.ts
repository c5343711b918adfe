import type { Page } from '@playwright/test';
import { encodeWav } from '../../dev/common/wavEncoder';
import { SAMPLE_RATE } from '../../src/audio/pcm';
import { PEAKS_PER_SECOND } from '../../src/audio/peaks';
import { MAX_LOOP_COUNT } from '../../src/domain/loops';
import { MAX_DURATION_MS } from '../../src/domain/project';
import { BASE_TRACK_KINDS } from '../../src/domain/tracks';
import {
  getMixtureUri,
  getPeaksUri,
} from '../../src/jobs/storage/projectFiles';
import { importFile } from '../support/preview';
import { restartWithRows } from '../support/serviceStubs';

const PROJECT_COUNT = 1000;
/** 180 beats per minute. */
const BEAT_COUNT = 3600;

/** Returns a WITH clause for the table `numbers`, whose `value` runs from 0 to `count` - 1. */
function defineNumbers(count: number): string {
  return `WITH RECURSIVE numbers (value) AS (
    SELECT 0 UNION SELECT value + 1 FROM numbers WHERE value + 1 < ${count})`;
}

/** Stores "Concert" as a 20-minute project with tracks, chords and loops, and older copies of its row. */
export async function seedLibrary(page: Page): Promise<void> {
  await importFile(page, {
    name: 'Concert.wav',
    mimeType: 'audio/wav',
    buffer: Buffer.from(encodeWav([new Float32Array(SAMPLE_RATE)])),
  });
  const [row] = await page.evaluate(() =>
    window.services.database!.execute({ sql: 'SELECT id FROM projects' }),
  );
  const projectId = String(row.id);
  const mixtureUri = getMixtureUri(projectId);

  await page.evaluate(
    ({ uri, length }) => {
      const { fileSystem } = window.services;
      return fileSystem.writeFile(
        `${fileSystem.documentsDirectory}/${uri}`,
        Uint8Array.from({ length }, (_, index) => index),
      );
    },
    {
      uri: getPeaksUri(projectId),
      length: (MAX_DURATION_MS / 1000) * PEAKS_PER_SECOND,
    },
  );
  await restartWithRows(
    page,
    `UPDATE projects SET durationMs = ${MAX_DURATION_MS}, playheadMs = ${MAX_DURATION_MS} / 2,
      state = 'separated', analyzedAt = createdAt, originalKey = 'C major'`,
    ...BASE_TRACK_KINDS.map(
      kind => `INSERT INTO tracks VALUES
        ('${kind}', '${projectId}', '${kind}', NULL, '${mixtureUri}', 0, 0, 1, 0)`,
    ),
    `${defineNumbers(BEAT_COUNT)} INSERT INTO chordEvents
      SELECT value, id, value, value % 4 + 1, value * durationMs / ${BEAT_COUNT},
        substr('CGAFDEB', value / 2 % 7 + 1, 1), iif(value / 2 % 3, 'maj', 'min7'), NULL
      FROM numbers, projects`,
    `${defineNumbers(MAX_LOOP_COUNT)} INSERT INTO loops
      SELECT value, id, 'Loop ' || value, value * 8000, (value + 1) * 8000, NULL, value
      FROM numbers, projects`,
    `CREATE TEMP TABLE copies AS
      ${defineNumbers(PROJECT_COUNT - 1)}
      SELECT projects.* FROM numbers, projects`,
    "UPDATE copies SET id = rowid, title = 'Song ' || rowid, createdAt = createdAt - rowid",
    'INSERT INTO projects SELECT * FROM copies',
  );
}
