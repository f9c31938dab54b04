module.exports = require('@foredue/frontend/babel.config');
