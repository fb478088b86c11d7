import { i18n } from '../../../src/locales/i18n';

/** One browser context that runs the preview, as one phone. */
export class Phone {
  constructor(page, server, language) {
    this.page = page;
    this.server = server;
    /** Translates a key without variables, for steps that run in both languages. */
    this.t = i18n.getFixedT(language);
    this.counter = page.getByTestId('counter').filter({ visible: true });
    this.count = page.getByTestId('count').filter({ visible: true });
  }

  /** Opens the app for the first time, with the phone's clock set to the server's. */
  async launch() {
    const config = { apiUrl: this.server.url, isPanelVisible: false };
    await this.page.addInitScript((value) => (globalThis.saharDevConfig = value), config);
    await this.page.goto('/');
    await this.getButton(this.t('welcome.signIn')).waitFor({ timeout: 60_000 });
    await this.setPhoneClock(await this.server.getNow());
  }

  /** Kills the app and opens it again. */
  async relaunch() {
    await this.page.reload();
  }

  /** Signs in without a code, and waits for Home. */
  async signIn(user) {
    await this.page.evaluate((email) => globalThis.saharDev.signIn(email), user.email);
    await this.counter.waitFor();
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true }).filter({ visible: true });
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getLabelled(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  getField(label) {
    return this.getLabelled(label).and(this.page.locator('input, textarea'));
  }

  /** @param {'home'|'journey'|'circle'|'groups'|'settings'} tab */
  async openTab(tab) {
    await this.page.getByRole('tab', { name: this.t(`tabs.${tab}`) }).click();
  }

  async tap(tapCount = 1) {
    const { x, y, width, height } = await this.counter.boundingBox();
    for (let index = 0; index < tapCount; index += 1) {
      await this.page.touchscreen.tap(x + width / 2, y + height / 2);
    }
  }

  setOffline(isOffline) {
    return this.page.evaluate(
      (value) => globalThis.saharDev.simulator.setOffline(value),
      isOffline,
    );
  }

  setPhoneClock(now) {
    return this.page.evaluate((value) => globalThis.saharDev.simulator.setPhoneClock(value), now);
  }

  /** Moves the server's clock and this phone's. */
  async setClocks(now) {
    await this.server.setClock(now);
    await this.setPhoneClock(now);
  }

  getHaptics() {
    return this.page.evaluate(() => globalThis.saharDev.services.haptics.played);
  }

  setPreferences(changes) {
    return this.page.evaluate(
      (value) => globalThis.saharDev.services.preferences.update(value),
      changes,
    );
  }
}
