import { expect, test } from './support/fixtures';
import { chooseTimeZone, getRow } from './support/settingsSteps';

const OFFER = 'Now in Los Angeles, United States?';

async function expectJourneyDay({ phone, server, user }, instant, journeyDay) {
  await phone.setClocks(Date.parse(instant));
  await expect(phone.getText(`Day ${journeyDay} of 66`), instant).toBeVisible();
  expect((await server.getJourney(user)).currentDay, instant).toBe(journeyDay);
}

const TRIPS = [
  {
    name: 'London to Los Angeles',
    timeZone: 'Europe/London',
    city: 'los angeles',
    noon: '2027-03-05T12:00:00Z',
    expectedDays: {
      '2027-03-05T23:58:00Z': 1,
      '2027-03-06T00:01:00Z': 2,
      '2027-03-07T07:58:00Z': 2,
      '2027-03-07T08:01:00Z': 3,
    },
  },
  {
    name: 'Los Angeles to London',
    timeZone: 'America/Los_Angeles',
    city: 'london united kingdom',
    noon: '2027-03-05T20:00:00Z',
    expectedDays: {
      '2027-03-06T07:58:00Z': 1,
      '2027-03-06T08:01:00Z': 2,
      '2027-03-06T23:58:00Z': 2,
      '2027-03-07T00:01:00Z': 3,
    },
  },
];

for (const { name, timeZone, city, noon, expectedDays } of TRIPS) {
  test(`${name} at noon neither repeats a date nor ends one early`, async ({ phone, server }) => {
    await phone.setClocks(Date.parse(noon));
    const user = await server.createUser({ timeZone });
    await phone.signIn(user);
    await chooseTimeZone(phone, city);
    await expect(getRow(phone, 'Time zone')).toContainText('until today ends');
    await phone.openTab('home');
    // Offline, the phone derives each date itself.
    await phone.setOffline(true);
    for (const [instant, journeyDay] of Object.entries(expectedDays)) {
      await expectJourneyDay({ phone, server, user }, instant, journeyDay);
    }
  });
}

test('choosing the current zone again cancels a pending change', async ({ phone, server }) => {
  await phone.signIn(await server.createUser({ timeZone: 'Europe/London' }));
  await chooseTimeZone(phone, 'los angeles');
  await expect(getRow(phone, 'Time zone')).toContainText('until today ends');
  await chooseTimeZone(phone, 'london united kingdom');
  await expect(getRow(phone, 'Time zone')).toHaveAccessibleName('Time zone London, United Kingdom');
});

test.describe('on a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('accepting the offer changes the account’s zone', async ({ phone, server }) => {
    const user = await server.createUser({ timeZone: 'Europe/London' });
    await phone.signIn(user);
    await phone.getText('Update my time zone').click();
    await expect(phone.getText(OFFER)).toBeHidden();
    expect((await server.getJourney(user)).calendar.pendingTimeZone).toBe('America/Los_Angeles');
  });

  test('a dismissed offer does not return after a relaunch', async ({ phone, server }) => {
    await phone.signIn(await server.createUser({ timeZone: 'Europe/London' }));
    await phone.getText(OFFER).waitFor();
    await phone.getButton('Dismiss').click();
    await phone.relaunch();
    await phone.tap();
    await expect(phone.count).toHaveText('1');
    await expect(phone.getText(OFFER)).toBeHidden();
  });
});
