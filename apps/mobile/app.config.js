const { createSharedConfig } = require('./config/createSharedConfig');
const { addFirebase } = require('./config/firebase');
const { parseApiUrl } = require('./config/parseApiUrl');

module.exports = ({ projectRoot }) =>
  addFirebase({
    ...createSharedConfig(projectRoot),
    extra: { apiUrl: parseApiUrl(process.env.SAHAR_API_URL) },
  });
