import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { createTestDevice, type TestDevice } from '../support/testDevice';
import { DEFAULT_BRIEF, getButton, prepareDesign, pressButtons } from './support/userActions';

async function startDesign(model: TestDevice['server']['model']) {
  const device = await renderApp(createTestDevice({ packCredits: 1 }));
  await prepareDesign();
  device.server.model = model;
  await pressButtons('Start design');
  return device;
}

test('shows progress until the user cancels, which costs nothing', async () => {
  await startDesign('slow');
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  await pressButtons('Cancel');

  expect(screen.getByText('Design cancelled')).toBeOnTheScreen();
  expect(screen.getByText('Nothing was charged')).toBeOnTheScreen();
});

test('does not say that nothing was charged before the server confirms it', async () => {
  const { scenario } = await startDesign('slow');
  await act(async () => scenario.setState({ network: 'server_down' }));

  await pressButtons('Cancel');

  expect(screen.getByText('Confirming your credit')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing was charged')).toBeNull();
});

test('Retry after a model error leads to the result', async () => {
  const { server } = await startDesign('model_error');
  server.model = 'succeed';

  await pressButtons('Retry');

  expect(getButton('Send to nail tech')).toBeOnTheScreen();
});

test('no nails offers another photo instead of Retry', async () => {
  await startDesign('no_nails');
  expect(screen.getByText("We couldn't find nails in this photo")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();

  await pressButtons('Choose another photo', 'Hand sample, deep skin');

  expect(screen.getByLabelText(`Preview: ${DEFAULT_BRIEF}`)).toBeOnTheScreen();
});

test('a failed design can be retried later from Home', async () => {
  const { server } = await startDesign('model_error');
  await pressButtons('Close', 'Back', 'Back');
  server.model = 'succeed';

  await pressButtons(`${DEFAULT_BRIEF}. Not finished`, 'Retry');

  expect(getButton('Send to nail tech')).toBeOnTheScreen();
});

test('Back from a new result returns to Home', async () => {
  await startDesign('succeed');

  await pressButtons('Back');

  expect(getButton(DEFAULT_BRIEF)).toBeOnTheScreen();
});
