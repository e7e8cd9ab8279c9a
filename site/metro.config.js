module.exports = require('../config/createMetroConfig')(__dirname, {
  // A module runs when it is first used, so the first render does not wait for the other pages.
  getTransformOptions: async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  }),
});
