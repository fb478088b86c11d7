import { randomUUID } from 'node:crypto';

import { create } from 'axios';

export { listCompletedCounts } from '../../support/fakeJourney';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
/** Every test starts at this instant, a Friday. */
export const START_INSTANT = Date.parse('2027-03-05T09:00:00Z');

export function createEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** A test's view of the dev server. */
export class Server {
  constructor(url) {
    this.url = url;
    this.http = create({ baseURL: url, proxy: false });
  }

  async setClock(now) {
    await this.http.put('/dev/clock', { now: new Date(now).toISOString() });
  }

  async getNow() {
    return Date.parse((await this.http.get('/dev/clock')).data.now);
  }

  /** Creates an onboarded user. The last of `counts` is today's. */
  async createUser({ displayName = 'Amina', counts = [0], ...fields } = {}) {
    const request = { email: createEmail(), displayName, counts, ...fields };
    return (await this.http.post('/dev/users', request)).data;
  }

  /** Calls the API as `user` from another device, and returns the response's body. */
  async requestAs(user, method, url, data) {
    const session = await this.http.post('/dev/sessions', { email: user.email });
    const headers = { Authorization: `Bearer ${session.data.accessToken}` };
    return (await this.http.request({ method, url, data, headers })).data;
  }

  getJourney(user) {
    return this.requestAs(user, 'GET', '/journey');
  }

  async getTodayCount(user) {
    return (await this.getJourney(user)).days.at(-1).count;
  }

  async addTaps(user, delta) {
    const { today } = await this.getJourney(user);
    const batches = [{ id: randomUUID(), date: today, delta }];
    await this.requestAs(user, 'POST', '/taps/batch', { batches });
  }

  async grantPremium(user, planId = 'yearly') {
    const { data } = await this.http.post('/dev/receipts', { storeAccount: user.email, planId });
    await this.requestAs(user, 'POST', '/billing/receipts', { receipt: data.receipt });
  }

  async getSignInCode(email) {
    return (await this.http.get('/dev/sign-in-code', { params: { email } })).data.code;
  }
}
