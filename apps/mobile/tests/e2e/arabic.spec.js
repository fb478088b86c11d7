import { listCompletedCounts, expect, test } from './support/fixtures';

const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const toArabicDigits = (number) => String(number).replace(/\d/g, (digit) => ARABIC_DIGITS[digit]);

// Saudi Arabia's locale has its own digits, and may default to the Hijri calendar.
test.use({ locale: 'ar-SA' });

/** Opens Journey on day 5, which is 5 March 2027. Day 3 was missed. */
async function openJourney({ phone, server }) {
  const counts = [...listCompletedCounts(4), 0].with(2, 7);
  await phone.signIn(await server.createUser({ counts }));
  await phone.openTab('journey');
  const cells = phone.page.getByTestId('day-cell');
  await expect(cells).toHaveCount(66);
  return cells;
}

test('Undo subtracts one', async ({ phone, server }) => {
  await phone.signIn(await server.createUser({ counts: [9] }));
  await phone.tap(3);
  await expect(phone.count).toHaveText('١٢');
  await phone.getButton('تراجع').click();
  await expect(phone.count).toHaveText('١١');
});

test('a tap uploads under its Gregorian date in ASCII digits', async ({ phone, server }) => {
  const user = await server.createUser({ counts: [25, 0] });
  await phone.signIn(user);
  await phone.tap();
  await expect
    .poll(async () => (await server.getJourney(user)).days, { timeout: 30_000 })
    .toMatchObject([
      { date: '2027-03-04', count: 25 },
      { date: '2027-03-05', count: 1 },
    ]);
});

test('each grid cell states its own date and status', async ({ phone, server }) => {
  const cells = await openJourney({ phone, server });
  const statuses = ['مكتمل', 'مكتمل', 'فائت', 'مكتمل', 'جارٍ'];
  const dates = Object.entries({ مارس: 31, أبريل: 30, مايو: 5 }).flatMap(([month, dayCount]) =>
    Array.from({ length: dayCount }, (_, index) => `${toArabicDigits(index + 1)} ${month} ٢٠٢٧`),
  );
  const expectedLabels = dates.map(
    (date, index) =>
      `اليوم ${toArabicDigits(index + 1)}، ${date}: ${statuses[index] ?? 'لم يأتِ بعد'}`,
  );
  const labels = await cells.evaluateAll((elements) => elements.map((cell) => cell.ariaLabel));
  expect(labels).toEqual(expectedLabels);
});

test('the third cell from the right opens day 3', async ({ phone, server }) => {
  const cells = await openJourney({ phone, server });
  const boxes = await Promise.all(
    (await cells.all()).slice(0, 11).map((cell) => cell.boundingBox()),
  );
  const { x, y, width, height } = boxes.toSorted((first, second) => second.x - first.x)[2];
  await phone.page.touchscreen.tap(x + width / 2, y + height / 2);
  await expect(phone.page.getByRole('dialog')).toContainText('٣ مارس ٢٠٢٧');
  await expect(phone.page.getByTestId('day-count')).toHaveText('٧من ٣٠');
});
