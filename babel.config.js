module.exports = {
  presets: ['babel-preset-expo'],
  // Metro ships whole packages. This takes from ramda only the helpers that are imported.
  plugins: [['import', { libraryName: 'ramda', libraryDirectory: 'src', camel2DashComponentName: false }]],
};
