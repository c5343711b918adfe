import { createProject } from './project';
import { searchProjects } from './projectSearch';

const PROJECTS = [
  createProject({ title: 'Take 10', createdAt: 1, lastOpenedAt: 9 }),
  createProject({ title: 'Harbor Lights', createdAt: 4, lastOpenedAt: 4 }),
  createProject({ title: 'Été indien', createdAt: 3, lastOpenedAt: 5 }),
  createProject({ title: 'take 2', createdAt: 2, lastOpenedAt: 2 }),
];

function searchTitles(query, sortOrder = 'newest') {
  return searchProjects(PROJECTS, query, sortOrder).map(({ title }) => title);
}

test.each([
  ['newest', ['Harbor Lights', 'Été indien', 'take 2', 'Take 10']],
  ['recent', ['Take 10', 'Été indien', 'Harbor Lights', 'take 2']],
  ['title', ['Été indien', 'Harbor Lights', 'take 2', 'Take 10']],
])('a blank query lists every project in %s order', (sortOrder, expected) => {
  expect(searchTitles(' ', sortOrder)).toEqual(expected);
});

test('search tolerates a misspelling', () => {
  expect(searchTitles('harbour')).toEqual(['Harbor Lights']);
});

test('search ignores accents', () => {
  expect(searchTitles('ete')).toEqual(['Été indien']);
});

test('equally good matches keep the sort order', () => {
  expect(searchTitles('take', 'recent')).toEqual(['Take 10', 'take 2']);
});
