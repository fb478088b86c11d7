import { createClient } from '../../../src/api/client';
import { fetchGroupPhoto, uploadGroupPhoto } from '../../../src/api/groupPhoto';
import { settleResponse } from '../../support/fakeTransport';

const JPEG_HEADER = { bytes: [0xff, 0xd8, 0xff, 0xe0], base64: '/9j/4A==' };

const encodeText = (text) => Uint8Array.from(Buffer.from(text)).buffer;

/** Returns a client whose requests get each of `responses`, as `[status, body]`, in turn. */
function setUpClient(...responses) {
  const httpAdapter = jest.fn(async (config) => settleResponse(config, ...responses.shift()));
  const client = createClient({
    apiUrl: 'https://api.example.com',
    httpAdapter,
    getUserId: () => 'amina',
    getAccessToken: async () => 'token',
    discardAccessToken: jest.fn(),
  });
  return { client, httpAdapter };
}

test('a photo becomes a data URI', async () => {
  const { client } = setUpClient([200, Uint8Array.from(JPEG_HEADER.bytes).buffer]);
  const uri = await fetchGroupPhoto(client, 'family', 'version');
  expect(uri).toBe(`data:image/jpeg;base64,${JPEG_HEADER.base64}`);
});

test('a 401 whose body arrives as bytes is retried', async () => {
  const { client, httpAdapter } = setUpClient(
    [401, encodeText('{"code":"unauthenticated","message":"Please sign in again."}')],
    [200, Uint8Array.from(JPEG_HEADER.bytes).buffer],
  );
  await fetchGroupPhoto(client, 'family', 'version');
  expect(httpAdapter).toHaveBeenCalledTimes(2);
});

test('an error page from a proxy is a ServerError', async () => {
  const { client } = setUpClient([502, encodeText('<html>')]);
  await expect(fetchGroupPhoto(client, 'family', 'version')).rejects.toMatchObject({
    name: 'ServerError',
  });
});

test('an upload sends the decoded bytes', async () => {
  const { client, httpAdapter } = setUpClient([200, { photoVersion: 'version' }]);
  await uploadGroupPhoto(client, 'family', JPEG_HEADER.base64);
  expect([...new Uint8Array(httpAdapter.mock.calls[0][0].data)]).toEqual(JPEG_HEADER.bytes);
});

test('a photo over 8 MiB is refused without a request', async () => {
  const { client, httpAdapter } = setUpClient();
  const base64 = Buffer.alloc(8 * 1024 * 1024 + 1).toString('base64');
  await expect(uploadGroupPhoto(client, 'family', base64)).rejects.toMatchObject({
    code: 'too_large',
  });
  expect(httpAdapter).not.toHaveBeenCalled();
});
