import { openMemoryDatabase } from '../../dev/node/database';
import { migrateDatabase } from './migrations';

const CREATE_TABLE = [
  'CREATE TABLE songs (title TEXT)',
  "INSERT INTO songs VALUES ('Intro')",
];
const ADD_COLUMN = ['ALTER TABLE songs ADD COLUMN capo INTEGER DEFAULT 0'];

let database;

beforeEach(async () => {
  database = await openMemoryDatabase();
  await migrateDatabase(database, [CREATE_TABLE]);
});

const selectSongs = () => database.execute({ sql: 'SELECT * FROM songs' });

test('applies only the pending migrations', async () => {
  await migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN]);

  expect(await selectSongs()).toEqual([{ title: 'Intro', capo: 0 }]);
});

test('a failed migration changes nothing', async () => {
  await expect(
    migrateDatabase(database, [CREATE_TABLE, [...ADD_COLUMN, 'INVALID']]),
  ).rejects.toThrow();

  expect(await selectSongs()).toEqual([{ title: 'Intro' }]);
  expect(await database.execute({ sql: 'PRAGMA user_version' })).toEqual([
    { user_version: 1 },
  ]);
});

test('refuses a database from a later release', async () => {
  await expect(migrateDatabase(database, [])).rejects.toThrow(
    'user_version 1 exceeds',
  );
});
