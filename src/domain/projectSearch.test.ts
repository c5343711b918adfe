import { CancellationError } from './errors';
import { createProject } from './project';
import {
  SEARCH_BATCH_SIZE,
  searchProjects,
  sortProjects,
} from './projectSearch';

const PROJECTS = [
  createProject({ title: 'Take 10', createdAt: 1, lastOpenedAt: 9 }),
  createProject({ title: 'Harbor Lights', createdAt: 4, lastOpenedAt: 4 }),
  createProject({ title: 'Été indien', createdAt: 3, lastOpenedAt: 5 }),
  createProject({ title: 'take 2', createdAt: 2, lastOpenedAt: 2 }),
];

const LARGE_LIBRARY = [
  ...PROJECTS,
  ...Array(SEARCH_BATCH_SIZE).fill(PROJECTS[0]),
  createProject({ title: 'Harbour Song' }),
];

const getTitles = projects => projects.map(({ title }) => title);

async function searchTitles(pattern, projects = PROJECTS) {
  const { signal } = new AbortController();
  return getTitles(await searchProjects(projects, pattern, signal));
}

test.each([
  ['newest', ['Harbor Lights', 'Été indien', 'take 2', 'Take 10']],
  ['recent', ['Take 10', 'Été indien', 'Harbor Lights', 'take 2']],
  ['title', ['Été indien', 'Harbor Lights', 'take 2', 'Take 10']],
])('sorts projects in %s order', (sortOrder, expected) => {
  expect(getTitles(sortProjects(PROJECTS, sortOrder))).toEqual(expected);
});

test('search tolerates a misspelling', async () => {
  expect(await searchTitles('harbour')).toEqual(['Harbor Lights']);
});

test('search ignores accents', async () => {
  expect(await searchTitles('ete')).toEqual(['Été indien']);
});

test('equally good matches keep the sort order', async () => {
  expect(await searchTitles('take', sortProjects(PROJECTS, 'recent'))).toEqual([
    'Take 10',
    'take 2',
  ]);
});

test('a better match in a later batch comes first', async () => {
  expect(await searchTitles('harbour', LARGE_LIBRARY)).toEqual([
    'Harbour Song',
    'Harbor Lights',
  ]);
});

test('an aborted search rejects before its next batch', async () => {
  const controller = new AbortController();

  const search = searchProjects(LARGE_LIBRARY, 'harbour', controller.signal);
  controller.abort();

  await expect(search).rejects.toThrow(CancellationError);
});
