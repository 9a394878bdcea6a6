module.exports = require('../apps/app/tailwind.config');
