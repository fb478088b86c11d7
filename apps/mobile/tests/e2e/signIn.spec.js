import { createEmail, DAY_MS, expect, START_INSTANT, test } from './support/fixtures';

async function signInWithCode(phone, server, email) {
  await phone.getButton('Sign in with email').click();
  await phone.getField('Email').fill(` ${email.toUpperCase()} `);
  await phone.getButton('Send code').click();
  await phone.getField('Sign-in code').waitFor();
  await phone.getField('Sign-in code').fill(await server.getSignInCode(email));
}

test('a new user signs in, onboards and counts into the database', async ({ phone, server }) => {
  const email = createEmail();
  await signInWithCode(phone, server, email);
  await phone.getField('Your name').fill('Amina');
  await phone.getButton('Continue').click();
  await phone.getButton('Allow notifications').click();
  await phone.tap(3);
  await expect.poll(() => server.getTodayCount({ email }), { timeout: 20_000 }).toBe(3);
});

test('the time zone chosen in onboarding decides the first date', async ({ phone, server }) => {
  const email = createEmail();
  await signInWithCode(phone, server, email);
  await phone.getField('Your name').fill('Amina');
  await phone.getText('Time zone').click();
  await phone.getField('Search by city or country').fill('honolulu');
  await phone.page.getByRole('radio').click();
  await phone.getButton('Continue').click();
  await phone.getButton('Not now').click();
  await phone.counter.waitFor();
  expect((await server.getJourney({ email })).startDate).toBe('2027-03-04');
});

test('a returning user goes from the code to Home', async ({ phone, server }) => {
  const { email } = await server.createUser({ counts: [25, 12] });
  await signInWithCode(phone, server, email);
  await expect(phone.count).toHaveText('12');
});

test('acceptance check 11: the session works after 30 days', async ({ phone, server }) => {
  const user = await server.createUser();
  await phone.signIn(user);
  await phone.page.goto('about:blank');
  await server.setClock(START_INSTANT + 30 * DAY_MS);
  await server.addTaps(user, 9);
  await phone.page.goto('/');
  await expect(phone.getText('Day 31 of 66')).toBeVisible();
  await expect(phone.count).toHaveText('9');
});
