module.exports = require('./config/metro').metroConfigFor(__dirname);
