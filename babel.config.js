module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Paper's plugin imports each component by its own path, so unused ones are not bundled.
  plugins: api.env('test') ? ['dynamic-import-node'] : ['react-native-paper/babel'],
});
