import { parseManifest, resolveUrl } from './manifest';

const HOST_URL = 'https://models.example/v1';
const ENTRY = {
  id: 'guitar-detail-1',
  targets: ['guitar'],
  version: '1',
  sizeBytes: 48000000,
  sha256: 'ab12'.repeat(16),
  url: 'https://models.example/guitar-detail-1.tflite',
};

const parseEntry = fields => parseManifest([{ ...ENTRY, ...fields }], HOST_URL);

test('accepts a valid entry and drops unknown fields', () => {
  expect(parseEntry({ localPath: '../../database', status: 'ready' })).toEqual([
    ENTRY,
  ]);
});

test('accepts an upper-case hash', () => {
  expect(parseEntry({ sha256: ENTRY.sha256.toUpperCase() })).toEqual([ENTRY]);
});

test('omits a model for a track that this release cannot split', () => {
  expect(parseEntry({ targets: ['drums'] })).toEqual([]);
});

test('an omitted model is not validated', () => {
  const drumsEntry = { ...ENTRY, targets: ['drums'], sizeBytes: 300e6 };

  expect(parseManifest([drumsEntry, ENTRY], HOST_URL)).toEqual([ENTRY]);
});

test.each([
  { id: '../../projects' },
  { sha256: 'ab12' },
  { sizeBytes: 0 },
  { sizeBytes: 5e9 },
  { targets: 'guitar' },
  { url: 'http://models.example/guitar.tflite' },
  { url: 'file:///guitar.tflite' },
])('refuses an entry with %j', fields => {
  expect(() => parseEntry(fields)).toThrow();
});

test('refuses a web page in place of the manifest', () => {
  expect(() =>
    parseManifest('<html>Sign in to Wi-Fi</html>', HOST_URL),
  ).toThrow();
});

test.each([
  ['a.tflite', HOST_URL, 'https://models.example/v1/a.tflite'],
  ['a.tflite', `${HOST_URL}/`, 'https://models.example/v1/a.tflite'],
  ['/files/a.tflite', HOST_URL, 'https://models.example/files/a.tflite'],
  [
    'a.tflite',
    'http://localhost:8081/models',
    'http://localhost:8081/models/a.tflite',
  ],
  ['a.tflite', 'http://192.168.1.20:8081', 'http://192.168.1.20:8081/a.tflite'],
])('resolves %s against %s', (url, hostUrl, expectedUrl) => {
  expect(resolveUrl(url, hostUrl)).toBe(expectedUrl);
});

test.each([
  ['manifest.json', 'http://models.example'],
  ['manifest.json', 'http://localhost.example'],
  ['http://models.example/a.tflite', 'http://localhost:8081'],
])(
  'refuses %s on %s, which is neither HTTPS nor the development host',
  (url, hostUrl) => {
    expect(() => resolveUrl(url, hostUrl)).toThrow('does not use HTTPS');
  },
);
