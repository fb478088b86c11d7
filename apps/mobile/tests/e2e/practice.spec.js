import { listCompletedCounts, DAY_MS, expect, START_INSTANT, test } from './support/fixtures';

const getCell = (phone, journeyDay) => phone.page.getByTestId('day-cell').nth(journeyDay - 1);
const getNotice = (phone) => phone.page.getByTestId('notice');

async function addCount(phone, text) {
  await phone.getButton(phone.t('addCount.title')).click();
  await phone.getField(phone.t('addCount.label')).fill(text);
  await phone.getButton(phone.t('addCount.submit')).click();
}

test.describe('Journey', () => {
  test('shows old days and unsent taps after an offline launch', async ({ phone, server }) => {
    await phone.signIn(await server.createUser({ counts: [...listCompletedCounts(39), 0] }));
    await phone.setOffline(true);
    await phone.tap(3);
    await phone.relaunch();
    await phone.openTab('journey');
    await expect(getCell(phone, 1)).toHaveAccessibleName('Day 1, January 25, 2027: Completed');
    await getCell(phone, 40).click();
    await expect(phone.page.getByTestId('day-count')).toHaveText('3of 160');
  });

  test('reaches day 1 from ten years on, and returns to today', async ({ phone, server }) => {
    await phone.signIn(await server.createUser({ counts: listCompletedCounts(3650) }));
    await phone.openTab('journey');
    await phone.page.getByTestId('period').click();
    const firstPeriod = phone.page.getByRole('radio', { name: /The first 66 days/ });
    await expect(async () => {
      await phone.page.getByRole('radio').last().scrollIntoViewIfNeeded();
      await expect(firstPeriod).toBeVisible({ timeout: 500 });
    }).toPass();
    await firstPeriod.click();
    await expect(getCell(phone, 1)).toHaveAccessibleName(/^Day 1, .*2017: Completed$/);
    await phone.getButton('Back to today').click();
    await expect(phone.getLabelled('Day 3,650, March 5, 2027: Completed')).toBeVisible();
  });
});

test.describe('moments', () => {
  for (const viewport of [
    { width: 360, height: 640 },
    { width: 390, height: 844 },
  ]) {
    for (const language of ['en', 'ar']) {
      test(`one that arrives mid-count leaves the counter in place (${language}, ${viewport.width})`, async ({
        openPhone,
        server,
      }) => {
        const phone = await openPhone({ viewport });
        await phone.setPreferences({ language });
        await phone.signIn(await server.createUser({ counts: [...listCompletedCounts(6), 44] }));
        const expectedBox = await phone.counter.boundingBox();
        await phone.tap();
        await expect(getNotice(phone)).toBeVisible();
        expect(await phone.counter.boundingBox()).toEqual(expectedBox);
      });
    }
  }

  test('a dismissed one stays dismissed after a relaunch', async ({ phone, server }) => {
    await phone.signIn(await server.createUser({ counts: [...listCompletedCounts(14), 0] }));
    await phone.getButton('Dismiss').click();
    await phone.relaunch();
    await expect(phone.count).toHaveText('0');
    await expect(getNotice(phone)).toHaveCount(0);
  });

  test('a return after missed days is welcomed', async ({ phone, server }) => {
    await phone.signIn(await server.createUser({ counts: listCompletedCounts(3) }));
    await phone.setClocks(START_INSTANT + 4 * DAY_MS);
    await expect(getNotice(phone)).toContainText('Welcome back');
  });
});

test.describe('Focus', () => {
  test.beforeEach(async ({ phone, server }) => {
    await phone.signIn(await server.createUser());
    await phone.getButton('Focus').click();
    await phone.getButton('Leave Focus').waitFor();
  });

  test('counts a touch in each corner', async ({ phone }) => {
    const { width, height } = phone.page.viewportSize();
    for (const x of [2, width - 2]) {
      for (const y of [2, height - 2]) await phone.page.touchscreen.tap(x, y);
    }
    await expect(phone.count).toHaveText('4');
  });

  test('stays open after a short touch on its exit', async ({ phone }) => {
    await phone.getButton('Leave Focus').tap();
    await phone.tap();
    await expect(phone.count).toHaveText('1');
    await expect(phone.getButton('Leave Focus')).toBeVisible();
  });

  test('returns to Home with its count after a hold', async ({ phone }) => {
    await phone.tap(2);
    await phone.getButton('Leave Focus').hover();
    await phone.page.mouse.down();
    await expect(phone.getButton('Undo')).toBeVisible();
    await phone.page.mouse.up();
    await expect(phone.count).toHaveText('2');
  });
});

test('an added count reaches the server', async ({ phone, server }) => {
  const user = await server.createUser();
  await phone.signIn(user);
  await addCount(phone, '100');
  await expect.poll(() => server.getTodayCount(user)).toBe(100);
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar' });

  test('a count typed in Arabic-Indic digits is added', async ({ phone, server }) => {
    await phone.signIn(await server.createUser());
    await addCount(phone, '٣٣');
    await expect(phone.count).toHaveText('٣٣');
  });

  test('the top right cell opens day 1 with its date', async ({ phone, server }) => {
    await phone.signIn(await server.createUser({ counts: [25, 30, 0] }));
    await phone.openTab('journey');
    const { y, height } = await getCell(phone, 1).boundingBox();
    await phone.page.touchscreen.tap(phone.page.viewportSize().width - 44, y + height / 2);
    await expect(phone.page.getByRole('dialog', { name: 'اليوم ١' })).toContainText('٣ مارس ٢٠٢٧');
  });

  test('the chart runs from right to left', async ({ phone, server }) => {
    await phone.signIn(await server.createUser({ counts: [25, 30, 0] }));
    await phone.openTab('journey');
    const bars = phone.page.getByTestId('count-bar');
    await expect(bars.first()).toBeVisible();
    const [firstBox, lastBox] = [await bars.first().boundingBox(), await bars.last().boundingBox()];
    expect(firstBox.x).toBeGreaterThan(lastBox.x);
  });
});
