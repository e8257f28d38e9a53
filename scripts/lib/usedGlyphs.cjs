const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const GLYPHS = '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

/** Writes the part of the icon font's table that the source names, and returns its path. */
function writeUsedGlyphs(root) {
  const source = readdirSync(join(root, 'src'), { recursive: true })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(join(root, 'src', path), 'utf8'));
  const quoted = new Set(source.join().match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
  const used = Object.entries(require(GLYPHS)).filter(
    ([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')),
  );
  const path = join(root, '.cache/glyphs.json');
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, JSON.stringify(Object.fromEntries(used)));
  return path;
}

module.exports = { GLYPHS, writeUsedGlyphs };
