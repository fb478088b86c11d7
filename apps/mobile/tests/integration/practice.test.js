import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeSharing } from '../../dev/preview/fakeSharing';
import { installFakeTimers } from '../support/fakeClock';
import { listCompletedCounts } from '../support/fakeJourney';
import { openTab, pressControl } from '../support/pressControl';
import { renderApp, settleApp } from '../support/renderApp';
import { touchCounter } from '../support/touchCounter';

installFakeTimers('2027-03-05T09:00:00Z');

describe('Add a count', () => {
  async function typeAmount(text) {
    await pressControl('Add a count');
    fireEvent.changeText(screen.getByLabelText('How many?'), text);
    await settleApp();
  }

  test('Undo removes the whole entry and keeps earlier taps', async () => {
    await renderApp();
    touchCounter(2);
    await typeAmount('33');
    await pressControl('Add to today');
    await pressControl('Undo 33');
    expect(screen.getByTestId('count')).toHaveTextContent('2');
  });

  test('an added amount is announced to a screen reader', async () => {
    await renderApp();
    await typeAmount('12');
    await pressControl('Add to today');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Added 12 to today.');
  });

  test('no toast covers the notice of an amount that earns a freeze', async () => {
    await renderApp({ user: { counts: [...listCompletedCounts(6), 0] } });
    await typeAmount('45');
    await pressControl('Add to today');
    expect(screen.getByText('You earned a freeze')).toBeOnTheScreen();
    expect(screen.queryByText('Added 45 to today.')).toBeNull();
  });

  test('a double press adds once', async () => {
    await renderApp();
    await typeAmount('10');
    const button = screen.getByRole('button', { name: 'Add to today' });
    fireEvent.press(button);
    fireEvent.press(button);
    await settleApp();
    expect(screen.getByTestId('count')).toHaveTextContent('10');
  });

  test('an amount over the limit names the limit', async () => {
    await renderApp();
    await typeAmount('10001');
    await pressControl('Add to today');
    expect(screen.getByText('Add up to 10,000 at a time.')).toBeOnTheScreen();
  });

  test('the remaining amount completes the goal', async () => {
    await renderApp({ user: { counts: [7] } });
    await pressControl('Add a count');
    await pressControl('18 to goal');
    await pressControl('Add to today');
    expect(screen.getByText('Goal of 25 complete')).toBeOnTheScreen();
  });

  test('closing the sheet keeps what was typed', async () => {
    await renderApp();
    await typeAmount('70');
    await pressControl('Close');
    await pressControl('Add a count');
    expect(screen.getByLabelText('How many?')).toHaveDisplayValue('70');
  });

  test('the field is empty after an amount was added', async () => {
    await renderApp();
    await typeAmount('5');
    await pressControl('Add to today');
    await pressControl('Add a count');
    expect(screen.getByLabelText('How many?')).toHaveDisplayValue('');
  });
});

describe('Home', () => {
  test('the tap that completes a seventh day shows the earned freeze', async () => {
    await renderApp({ user: { counts: [...listCompletedCounts(6), 44] } });
    touchCounter();
    expect(screen.getByText('You earned a freeze')).toBeOnTheScreen();
  });

  test('two due moments show one at a time', async () => {
    await renderApp({ user: { counts: [...listCompletedCounts(13), 0, 0] } });
    expect(screen.getByTestId('notice')).toHaveTextContent(/A freeze kept your streak/);
    await pressControl('Dismiss');
    expect(screen.getByTestId('notice')).toHaveTextContent(/The Valley begins/);
  });

  test.each([
    [4, 'Streak: 4 days', '3 more days to the next freeze'],
    [7, '1 freeze', 'You hold as many as you can'],
  ])('after %i days the chip "%s" explains "%s"', async (dayCount, chipLabel, expectedText) => {
    await renderApp({ user: { counts: listCompletedCounts(dayCount) } });
    await pressControl(chipLabel);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('a chosen phrase appears on Home', async () => {
    await renderApp();
    await openTab('Settings');
    await pressControl(/^Phrase/);
    await pressControl(/Bukhari 6307/, 'radio');
    await openTab('Home');
    expect(screen.getByTestId('counter')).toHaveTextContent(/Astaghfirullaha wa atubu ilayh/);
  });

  test('the Focus marker can be set to 100', async () => {
    const { services } = await renderApp();
    await openTab('Settings');
    await pressControl(/^Marker in Focus/);
    await pressControl(/^Every 100/, 'radio');
    expect(services.preferences.getState().milestoneInterval).toBe(100);
  });

  async function exportHistory() {
    await openTab('Settings');
    await pressControl(/^Export your history/);
  }

  test('the export holds every day, unsent taps included', async () => {
    const { services } = await renderApp({ user: { counts: [25, 3, 0] } });
    touchCounter(2);
    await exportHistory();
    expect(services.sharing.shared).toEqual([
      {
        fileName: 'sahar-history-2027-03-05.csv',
        mimeType: 'text/csv',
        content:
          'date,journey_day,phase,goal,count,status\r\n' +
          '2027-03-03,1,foundation,25,25,completed\r\n' +
          '2027-03-04,2,foundation,30,3,missed\r\n' +
          '2027-03-05,3,foundation,30,2,pending\r\n',
      },
    ]);
  });

  test('the export of ten years has a row for each day', async () => {
    const sharing = { ...createFakeSharing(), shareFile: jest.fn() };
    await renderApp({ user: { counts: listCompletedCounts(3650) }, adapters: { sharing } });
    await exportHistory();
    expect(sharing.shareFile.mock.calls[0][0].content.match(/,completed\r\n/g)).toHaveLength(3650);
  });

  test('a failed export says so', async () => {
    const sharing = {
      ...createFakeSharing(),
      shareFile: () => Promise.reject(new Error('disk is full')),
    };
    await renderApp({ adapters: { sharing } });
    await exportHistory();
    expect(screen.getByText(/couldn’t export your history/)).toBeOnTheScreen();
  });
});
