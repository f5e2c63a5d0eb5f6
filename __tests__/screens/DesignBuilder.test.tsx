import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { createTestDevice, flushPromises } from '../support/testDevice';
import {
  DEFAULT_BRIEF,
  getButton,
  prepareDesign,
  pressButtons,
  pressControl,
  renderWithDesigns,
} from './support/userActions';

async function openBuilder(device = createTestDevice()) {
  await renderApp(device);
  await pressButtons('New design', 'Hand sample, light skin');
}

function getStep(name: string) {
  return screen.getByRole('tab', { name });
}

test('Next is disabled until the step has a choice', async () => {
  await openBuilder();
  expect(getButton('Next')).toBeDisabled();

  await pressControl('radio', 'Milky pink');

  expect(getButton('Next')).toBeEnabled();
});

test('Start design is disabled while a choice is missing', async () => {
  await openBuilder();
  await pressControl('radio', 'Milky pink');

  await pressControl('tab', 'Style');

  expect(getButton('Start design')).toBeDisabled();
  expect(getButton('Pick a shape')).toBeOnTheScreen();
});

test('a colour tab lists its family', async () => {
  await openBuilder();

  await pressControl('tab', 'Red');

  expect(screen.getByRole('radio', { name: 'Ruby' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Milky pink' })).toBeNull();
});

test('Back goes through each earlier step before it leaves the builder', async () => {
  await openBuilder();
  await pressControl('tab', 'Style');

  for (const step of ['Length', 'Shape', 'Colour']) {
    await pressButtons('Back');
    expect(getStep(step)).toBeSelected();
  }
  await pressButtons('Back');

  expect(screen.getByRole('heading', { name: 'Your photo' })).toBeOnTheScreen();
});

test('the iOS back swipe goes to the previous step', async () => {
  await openBuilder();
  await pressControl('tab', 'Shape');

  fireEvent(getStep('Shape'), 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });

  expect(getStep('Colour')).toBeSelected();
});

test('the nail check shows its count and enlarges on a tap', async () => {
  await openBuilder();

  await pressButtons('Nail check: 5 nails found');

  expect(screen.getByText(/Every outlined nail will be painted/)).toBeOnTheScreen();
});

test('a photo without nails gets a retake offer that keeps the choices', async () => {
  const device = createTestDevice();
  device.server.model = 'no_nails';
  await renderApp(device);
  await prepareDesign();

  await pressButtons('Retake', 'Hand sample, deep skin');

  expect(screen.getByLabelText(`Preview: ${DEFAULT_BRIEF}`)).toBeOnTheScreen();
});

test('a double tap on Start makes one design', async () => {
  const { server } = await renderApp(createTestDevice({ packCredits: 10 }));
  await prepareDesign();

  const startButton = getButton('Start design');
  await act(async () => {
    fireEvent.press(startButton);
    fireEvent.press(startButton);
    await flushPromises();
  });

  expect(server.countRequests('/designs/generate')).toBe(1);
  expect(getButton('Send to nail tech')).toBeOnTheScreen();
});

test('a double tap on the last Next starts no design', async () => {
  const { server } = await renderApp(createTestDevice({ packCredits: 10 }));
  await prepareDesign();
  await pressControl('tab', 'Length');
  const frozenClock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

  await pressButtons('Next', 'Start design');
  frozenClock.mockRestore();

  expect(server.countRequests('/designs/reserve')).toBe(0);
});

test('Start while offline says No connection and keeps the choices', async () => {
  const { scenario } = await renderApp(createTestDevice({ packCredits: 10 }));
  await prepareDesign();
  await act(async () => scenario.setState({ network: 'offline' }));

  await pressButtons('Start design');
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  await pressButtons('OK');

  expect(screen.getByLabelText(`Preview: ${DEFAULT_BRIEF}`)).toBeOnTheScreen();
});

test('Start without credits opens the Store, and a purchase returns to Start', async () => {
  await renderApp();
  await prepareDesign();

  await pressButtons('Start design');
  await pressControl('radio', /^10-design pack/);
  await pressButtons('Buy 10 designs');

  expect(screen.getByText('10 designs added')).toBeOnTheScreen();
  expect(getButton('Start design')).toBeEnabled();
});

test('Start with the options of a finished design opens it for free', async () => {
  const { server } = await renderWithDesigns();
  await prepareDesign();

  await pressButtons('Start design');

  expect(getButton('Send to nail tech')).toBeOnTheScreen();
  expect(server.ledger.packCredits).toBe(9);
});
