const { relative } = require('node:path');
const ts = require('typescript');

const OPTIONS = {
  moduleResolution: ts.ModuleResolutionKind.Bundler,
  paths: { '@/*': [`${process.cwd()}/src/*`] },
};
const known = new Map();

function importsOf(file) {
  if (!known.has(file)) {
    const names = ts
      .preProcessFile(ts.sys.readFile(file))
      .importedFiles.map(({ fileName }) => fileName);
    const own = names.filter((name) => /^(\.|@\/)/.test(name));
    known.set(
      file,
      own.flatMap(
        (name) =>
          ts.resolveModuleName(name, file, OPTIONS, ts.sys).resolvedModule?.resolvedFileName ?? [],
      ),
    );
  }
  return known.get(file);
}

function pathBack(start, file, seen) {
  for (const next of importsOf(file)) {
    if (next === start) return [next];
    const rest = !seen.has(next) && pathBack(start, next, seen.add(next));
    if (rest) return [next, ...rest];
  }
}

/** An ESLint rule. `import/no-cycle` passes over imports of types, which also tangle a reader. */
module.exports = {
  create: (context) => ({
    Program(node) {
      const file = context.filename.replaceAll('\\', '/');
      known.delete(file);
      const circle = pathBack(file, file, new Set())?.map((path) => relative('src', path));
      if (circle) context.report({ node, message: `Import circle: ${circle.join(' > ')}` });
    },
  }),
};
