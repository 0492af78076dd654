const expo = require('@expo/metro-config/babel-transformer');

/** A Markdown file is imported as its text, so that the app shows docs/privacy.md itself. */
const transform = (file) =>
  expo.transform(
    file.filename.endsWith('.md') ? { ...file, src: `export default ${JSON.stringify(file.src)};` } : file,
  );

module.exports = { ...expo, transform };
