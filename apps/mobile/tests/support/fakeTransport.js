import { AxiosError } from 'axios';

/** Returns an axios response, or throws it for an error status, as a real adapter does. */
export function settleResponse(config, status, data = '') {
  const response = { config, status, data: structuredClone(data), headers: {} };
  if (status < 400) return response;
  throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

// Faults for `transport.inject`. Each takes the request config and the function that forwards it.

export function dropRequest(config) {
  throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);
}

export async function dropResponse(config, forward) {
  await forward(config);
  dropRequest(config);
}

export const respondWith = (status, data) => (config) => settleResponse(config, status, data);

export const respondWithApiError = (status, code) => respondWith(status, { code, message: code });

/** Returns a `fault` that withholds the server's response until `release` is called. */
export function createResponseGate() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  return { release, fault: (config, forward) => forward(config).finally(() => released) };
}

/** Wraps the axios adapter `forward`, to record requests and inject faults by URL. */
export function createFakeTransport(forward) {
  const faults = new Map();
  const requests = [];

  return {
    requests,
    getBodies: (url) => requests.filter((request) => request.url === url).map(({ body }) => body),
    inject(url, fault, times = Infinity) {
      faults.set(url, { fault, remainingCount: times });
    },
    clearFaults: () => faults.clear(),

    async adapter(config) {
      requests.push({ url: config.url, body: config.data && JSON.parse(config.data) });
      const entry = faults.get(config.url);
      if (!entry?.remainingCount) return forward(config);
      entry.remainingCount -= 1;
      return entry.fault(config, forward);
    },
  };
}
