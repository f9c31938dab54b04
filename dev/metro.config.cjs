module.exports = require('@foredue/frontend/config/metro').metroConfigFor(__dirname);
