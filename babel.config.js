module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Metro cannot bundle zod without this transform.
    '@babel/plugin-transform-export-namespace-from',
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
};
