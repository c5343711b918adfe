const DEVICE_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@op-engineering/op-sqlite',
    '@react-native-async-storage/async-storage',
    '@react-native-documents/picker',
    '@sayem314/react-native-keep-awake',
    'react-native-audio-api',
    'react-native-bootsplash',
    'react-native-create-thumbnail',
    'react-native-device-info',
    'react-native-fast-tflite',
    'react-native-image-picker',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-quick-base64',
    'react-native-share',
    'react-native-video',
    'react-native-vision-camera',
  ],
  message: 'Only src/native/ imports a device library.',
};

const NATIVE_SERVICES = {
  group: ['./native', '**/../native'],
  message: 'Only index.js imports src/native/.',
};

const DEVELOPMENT_CODE = {
  group: ['**/../dev', 'node:*'],
  message: 'In src/, only tests import dev/ or a Node module.',
};

const REACT = {
  group: ['react', 'react-native', 'styled-components', '@react-navigation/*'],
  message: 'This layer is independent of React.',
};

/** Directories of src/, highest layer first. A layer imports only those below it. */
const LAYERS = [
  ['screens'],
  ['state'],
  ['jobs'],
  ['audio', 'music', 'database', 'network'],
  ['domain'],
];

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictAppImports(files, ...patterns) {
  return restrictImports(files, [
    DEVICE_LIBRARIES,
    NATIVE_SERVICES,
    DEVELOPMENT_CODE,
    ...patterns,
  ]);
}

function restrictLayerImports(directory, ...patterns) {
  const layerIndex = LAYERS.findIndex(layer => layer.includes(directory));
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  return restrictAppImports(`src/${directory}/**`, ...patterns, {
    group: higherDirectories.map(name => `**/../${name}`),
    message: `src/${directory}/ must not import a higher layer.`,
  });
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/android', '/build', '/coverage', '/ios', '/training'],
  overrides: [
    {
      files: ['*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    restrictAppImports('src/**'),
    restrictLayerImports('state'),
    ...['jobs', 'audio', 'music', 'database', 'network', 'domain'].map(
      directory => restrictLayerImports(directory, REACT),
    ),
    restrictImports('src/native/**', [DEVELOPMENT_CODE]),
  ],
};
