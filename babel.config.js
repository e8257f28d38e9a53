const { join } = require('node:path');

/** It does all memoising, so a component that it cannot compile fails the build. */
const reactCompiler = [
  'react-compiler',
  { sources: [join(__dirname, 'src')], panicThreshold: 'all_errors' },
];

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Paper's plugin imports each component by its own path, so unused ones are not bundled.
  plugins: [reactCompiler, api.env('test') ? 'dynamic-import-node' : 'react-native-paper/babel'],
});
