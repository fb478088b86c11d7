module.exports = {
  name: 'Sahar',
  slug: 'sahar',
  scheme: 'sahar',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  extra: { apiUrl: process.env.SAHAR_API_URL },
};
