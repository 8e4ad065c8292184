const { readFileSync } = require('node:fs');

/** Loads a font as bytes and any other file as text, as the Babel and esbuild loaders do. */
module.exports = {
  process(sourceText, sourcePath) {
    const expression = sourcePath.endsWith('.ttf')
      ? `Buffer.from('${readFileSync(sourcePath, 'base64')}', 'base64')`
      : JSON.stringify(sourceText);
    return { code: `module.exports = ${expression};` };
  },
};
