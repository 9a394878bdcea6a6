const { cpSync } = require('node:fs');
const path = require('node:path');

// The preview's map loads its worker by URL, which Metro cannot bundle.
cpSync(
  require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
  path.join(__dirname, 'public/maplibre-gl-worker.mjs'),
);

module.exports = require('../apps/app/config/create-metro-config')(__dirname);
