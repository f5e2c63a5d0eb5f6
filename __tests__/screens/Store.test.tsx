import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';
import { pressButtons, pressControl } from './support/userActions';

async function openStore(ledger = {}, scenario = {}) {
  const device = createTestDevice(ledger);
  device.scenario.setState(scenario);
  await renderApp(device);
  await pressButtons(/^Balance/);
  return device;
}

test("lists three plans and the pack with the store's prices", async () => {
  await openStore();

  expect(screen.getAllByRole('radio').map(radio => radio.props.accessibilityLabel)).toEqual([
    'Weekly, 5 designs per week, $3.99 per week',
    'Monthly, 20 designs per month, $9.99 per month',
    'Yearly, 20 designs per month, $59.99 per year, Save 49%',
    '10-design pack, Credits never expire, $6.99 one time',
  ]);
});

test('states the renewal terms of the selected plan', async () => {
  await openStore();

  await pressControl('radio', /^Yearly/);

  expect(screen.getByText(/Renews at \$59.99 a year/)).toBeOnTheScreen();
});

test('the current plan is marked, and is managed instead of bought', async () => {
  const { platform } = await openStore({ plan: 'weekly' });

  await pressControl('radio', /^Weekly.*Current plan$/);
  await pressButtons('Manage subscription');

  expect(platform.calls.openManageCount).toBe(1);
});

test.each([
  ['succeed', 'Your Monthly plan is active'],
  ['cancel', 'Purchase cancelled. Nothing was charged.'],
  ['pending', 'Purchase pending'],
  ['fail', "The purchase didn't go through"],
  ['not_allowed', 'Purchases are turned off'],
])('purchase=%s shows "%s"', async (purchase, expectedText) => {
  await openStore({}, { purchase });

  await pressButtons('Start Monthly');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Restore purchases says when there is nothing to restore', async () => {
  await openStore();

  await pressButtons('Restore purchases');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('Retry loads the prices after the store was unavailable', async () => {
  const { scenario } = await openStore({}, { purchase: 'store_unavailable' });
  await act(async () => scenario.setState({ purchase: 'succeed' }));

  await pressButtons('Retry');

  expect(screen.getAllByRole('radio')).toHaveLength(4);
});

test.each([
  ['Terms', 'Terms of use'],
  ['Privacy', 'Privacy note'],
])('%s opens its document', async (link, expectedTitle) => {
  await openStore();

  await pressButtons(link);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
