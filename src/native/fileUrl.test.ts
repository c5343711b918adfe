import { fileURLToPath, pathToFileURL } from 'node:url';
import { convertPathToUrl, convertUrlToPath } from './fileUrl';

const PATHS = [
  '/cache/Title - Bass.m4a',
  '/cache/100% F#?.wav',
  '/cache/%20 Café + 🎸.mp3',
];

test.each(PATHS)('a URL parser reads back the path %s', path => {
  expect(fileURLToPath(convertPathToUrl(path))).toBe(path);
});

test.each(PATHS)('a system file URL converts to the path %s', path => {
  expect(convertUrlToPath(pathToFileURL(path).href)).toBe(path);
});
