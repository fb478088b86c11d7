module.exports = require('../../support/devServer').buildDevServer;
