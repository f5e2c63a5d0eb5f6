import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { createTestDevice, flushPromises } from '../support/testDevice';
import { DEFAULT_BRIEF, getButton, pressButtons, renderWithDesigns } from './support/userActions';

test('shows the empty state and a zero balance on first launch', async () => {
  await renderApp();

  expect(screen.getByText('No designs yet')).toBeOnTheScreen();
  expect(screen.getByText('0 designs left')).toBeOnTheScreen();
});

test('shows the plan allowance before the pack credits', async () => {
  await renderApp(createTestDevice({ plan: 'weekly', planUsed: 2, packCredits: 10 }));

  expect(getButton('Balance: 3 of 5 left this week + 10 pack credits')).toHaveTextContent('13');
});

test('lists only four of five designs', async () => {
  await renderWithDesigns([
    { shape: 'almond' },
    { shape: 'oval' },
    { shape: 'squoval' },
    { shape: 'coffin' },
    { shape: 'stiletto' },
  ]);

  expect(screen.getAllByRole('button', { name: /milky pink/ })).toHaveLength(4);
});

test('a preset leads through Capture to a prefilled builder', async () => {
  await renderApp();

  await pressButtons(/^Plum velvet/, 'Hand sample, deep skin');

  expect(screen.getByLabelText('Preview: Coffin, long, deep plum, cat-eye')).toBeOnTheScreen();
  expect(getButton('Start design')).toBeEnabled();
});

test('offers to continue a draft from an earlier launch', async () => {
  const device = createTestDevice();
  const app = await device.launchApp();
  await app.prepareDraft();
  await flushPromises();
  app.killApp();
  await renderApp(device);

  await pressButtons('Continue your design');

  expect(screen.getByLabelText(`Preview: ${DEFAULT_BRIEF}`)).toBeOnTheScreen();
});

test('says when the phone is offline', async () => {
  const { scenario } = await renderApp();

  await act(async () => scenario.setState({ network: 'offline' }));

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

test('Retry refreshes the balance after the server was down', async () => {
  const device = createTestDevice({ packCredits: 10 });
  device.scenario.setState({ network: 'server_down' });
  await renderApp(device);
  await act(async () => device.scenario.setState({ network: 'online' }));

  await pressButtons('Retry');

  expect(screen.getByText('10 pack credits')).toBeOnTheScreen();
  expect(screen.queryByText(/can't reach Lunula/)).toBeNull();
});
