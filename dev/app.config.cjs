require('tsx/cjs');

module.exports = require('@foredue/frontend/app.config').default;
