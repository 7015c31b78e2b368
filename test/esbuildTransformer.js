const { transformSync } = require('esbuild');

/** A Jest transformer that converts ES modules and JSX to CommonJS, in a fraction of the time that Babel takes. */
module.exports = {
  process(sourceText, sourcePath) {
    // For an .mjs file, esbuild would bind each default import to the whole of module.exports.
    const sourcefile = sourcePath.replace(/\.mjs$/, '.js');
    return transformSync(sourceText, { sourcefile, format: 'cjs', loader: 'jsx', jsx: 'automatic', sourcemap: true });
  },
};
