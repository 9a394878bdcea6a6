module.exports = require('../apps/app/config/create-metro-config')(__dirname);
