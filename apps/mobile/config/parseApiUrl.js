/** Validates SAHAR_API_URL and returns it without a trailing slash. */
function parseApiUrl(value = '') {
  const url = URL.canParse(value) ? new URL(value) : undefined;
  if (url?.protocol !== 'https:' || url.username || url.password || url.search || url.hash) {
    throw new Error(
      'SAHAR_API_URL must be an https:// URL without credentials, query or fragment, ' +
        'such as https://api.example.com. Set it in the environment or in apps/mobile/.env.',
    );
  }
  return `${url.origin}${url.pathname}`.replace(/\/+$/, '');
}

module.exports = { parseApiUrl };
