import { createFakeDevice } from './fakeDevice';
import { createFakeServer } from './fakeServer';

export const UPLOAD_URL = '/taps/batch';
export const REFRESH_URL = '/auth/refresh';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Launches the app on a new device, signed in and synced if `user` is given. */
export async function launchDevice(server, user) {
  const device = createFakeDevice({ adapter: server.adapter });
  await device.launch();
  if (user) await device.signIn(server.createSession(user));
  device.transport.requests.length = 0;
  return device;
}

/** Creates a fake server with one user, who is signed in on one device. */
export async function setUpDevice(userOptions) {
  const server = createFakeServer();
  const user = server.addUser(userOptions);
  return { server, user, device: await launchDevice(server, user) };
}

export const listReportLabels = (device) => device.crashReports.map(({ label }) => label);

export const findStorageKey = (device, suffix) =>
  [...device.storage.entries.keys()].find((key) => key.endsWith(suffix));
