module.exports = require('../apps/app/babel.config');
