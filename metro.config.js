const createMetroConfig = require('./config/createMetroConfig');

if (!process.env.API_URL) {
  throw new Error(
    'A phone build requires API_URL, an https:// URL. For development, use `npm run dev`.',
  );
}

module.exports = createMetroConfig(__dirname);
