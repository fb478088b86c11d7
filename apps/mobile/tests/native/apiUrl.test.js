const assert = require('node:assert/strict');
const { test } = require('node:test');
const { parseApiUrl } = require('../../config/parseApiUrl');

for (const [value, expected] of [
  ['https://api.example.com', 'https://api.example.com'],
  [' HTTPS://API.example.com/ ', 'https://api.example.com'],
  ['https://example.com:8443/sahar/', 'https://example.com:8443/sahar'],
]) {
  test(`SAHAR_API_URL "${value}" becomes ${expected}`, () => {
    assert.equal(parseApiUrl(value), expected);
  });
}

for (const value of [
  undefined,
  'api.example.com',
  'http://api.example.com',
  'https://user:secret@api.example.com',
  'https://api.example.com?key=1',
  'https://api.example.com#top',
]) {
  test(`SAHAR_API_URL ${value} is rejected`, () => {
    assert.throws(() => parseApiUrl(value), /SAHAR_API_URL must be an https:\/\/ URL/);
  });
}
