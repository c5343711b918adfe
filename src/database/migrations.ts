import type { Database } from '../services/database';

const PROJECT_REFERENCE =
  'TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE';

/**
 * Migration N is at index N - 1, and `PRAGMA user_version` holds the last one applied.
 * Never edit a released migration: append another.
 */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE projects (
      id TEXT PRIMARY KEY NOT NULL,
      title TEXT NOT NULL,
      sourceUri TEXT NOT NULL,
      sourceSizeBytes INTEGER NOT NULL,
      thumbnailUri TEXT,
      previewLevels TEXT NOT NULL,
      mediaType TEXT NOT NULL,
      durationMs INTEGER NOT NULL,
      createdAt INTEGER NOT NULL,
      lastOpenedAt INTEGER NOT NULL,
      state TEXT NOT NULL,
      progress REAL NOT NULL,
      errorMessage TEXT,
      playheadMs INTEGER NOT NULL,
      speed REAL NOT NULL,
      pitchSemitones INTEGER NOT NULL,
      loopEnabled INTEGER NOT NULL,
      activeLoopId TEXT,
      selection TEXT,
      snapToBeats INTEGER NOT NULL,
      clickEnabled INTEGER NOT NULL,
      countInMode TEXT NOT NULL,
      speedTrainer TEXT NOT NULL,
      analyzedAt INTEGER,
      originalKey TEXT,
      correctedKey TEXT,
      displayKey TEXT,
      chordMode TEXT NOT NULL,
      matchPitch INTEGER NOT NULL,
      capo INTEGER NOT NULL
    )`,
    `CREATE TABLE tracks (
      id TEXT PRIMARY KEY NOT NULL,
      projectId ${PROJECT_REFERENCE},
      kind TEXT NOT NULL,
      parentTrackId TEXT REFERENCES tracks (id) ON DELETE CASCADE,
      fileUri TEXT NOT NULL,
      muted INTEGER NOT NULL,
      solo INTEGER NOT NULL,
      volume REAL NOT NULL,
      showDetail INTEGER NOT NULL
    )`,
    `CREATE TABLE loops (
      id TEXT PRIMARY KEY NOT NULL,
      projectId ${PROJECT_REFERENCE},
      name TEXT NOT NULL,
      startMs INTEGER NOT NULL,
      endMs INTEGER NOT NULL,
      speedOverride REAL,
      sortIndex INTEGER NOT NULL
    )`,
    `CREATE TABLE chordEvents (
      id TEXT PRIMARY KEY NOT NULL,
      projectId ${PROJECT_REFERENCE},
      beatIndex INTEGER NOT NULL,
      beatInBar INTEGER NOT NULL,
      timeMs INTEGER NOT NULL,
      root TEXT NOT NULL,
      quality TEXT NOT NULL,
      bass TEXT
    )`,
    `CREATE TABLE chordCorrections (
      id TEXT PRIMARY KEY NOT NULL,
      projectId ${PROJECT_REFERENCE},
      startMs INTEGER NOT NULL,
      endMs INTEGER NOT NULL,
      root TEXT NOT NULL,
      quality TEXT NOT NULL,
      bass TEXT
    )`,
    `CREATE TABLE detailModels (
      id TEXT PRIMARY KEY NOT NULL,
      targets TEXT NOT NULL,
      version TEXT NOT NULL,
      sizeBytes INTEGER NOT NULL,
      sha256 TEXT NOT NULL,
      localPath TEXT,
      status TEXT NOT NULL
    )`,
    `CREATE TABLE historyEntries (
      id TEXT PRIMARY KEY NOT NULL,
      projectId ${PROJECT_REFERENCE},
      action TEXT NOT NULL,
      at INTEGER NOT NULL
    )`,
    `CREATE TABLE exportJobs (
      id TEXT PRIMARY KEY NOT NULL,
      projectId ${PROJECT_REFERENCE},
      trackIds TEXT NOT NULL,
      mixdown INTEGER NOT NULL,
      loopOnly INTEGER NOT NULL,
      format TEXT NOT NULL,
      status TEXT NOT NULL,
      outputUri TEXT
    )`,
    'CREATE INDEX tracksByProject ON tracks (projectId)',
    'CREATE INDEX tracksByParent ON tracks (parentTrackId)',
    'CREATE INDEX loopsByProject ON loops (projectId)',
    'CREATE INDEX chordEventsByProject ON chordEvents (projectId, beatIndex)',
    'CREATE INDEX chordCorrectionsByProject ON chordCorrections (projectId)',
    'CREATE INDEX historyEntriesByProject ON historyEntries (projectId)',
    'CREATE INDEX exportJobsByProject ON exportJobs (projectId)',
  ],
];

/** Applies each pending migration in its own transaction. */
export async function migrateDatabase(
  database: Database,
  migrations = MIGRATIONS,
): Promise<void> {
  const [row] = await database.execute({ sql: 'PRAGMA user_version' });
  const storedVersion = Number(row.user_version);
  if (storedVersion > migrations.length) {
    throw new RangeError(
      `user_version ${storedVersion} exceeds the latest migration ${migrations.length}`,
    );
  }

  for (let index = storedVersion; index < migrations.length; index++) {
    await database.executeTransaction([
      ...migrations[index].map(sql => ({ sql })),
      { sql: `PRAGMA user_version = ${index + 1}` },
    ]);
  }
}
