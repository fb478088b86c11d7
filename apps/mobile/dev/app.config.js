const { createSharedConfig } = require('../config/createSharedConfig');

module.exports = ({ projectRoot }) => createSharedConfig(projectRoot);
