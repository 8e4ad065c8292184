const createAppConfig = require('../babel.config.js');

module.exports = (api) => {
  const config = createAppConfig(api);
  // The preview's PDF view loads PDF.js from strings, because Metro cannot compile it.
  const inlinePdfJs = ['inline-import', { extensions: ['.min.mjs'] }, 'inline-pdfjs'];
  return { ...config, plugins: [...config.plugins, inlinePdfJs] };
};
