import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';
import { getButton, pressButtons, pressControl } from './support/userActions';

async function openCapture(scenario = {}) {
  const device = createTestDevice();
  device.scenario.setState(scenario);
  await renderApp(device);
  await pressButtons('New design');
  return device;
}

afterEach(() => jest.restoreAllMocks());

test('Foot switches the tips and the samples', async () => {
  await openCapture();

  await pressControl('radio', 'Foot');

  expect(screen.getByText('Toes spread')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Foot sample/ })).toHaveLength(2);
  expect(screen.queryByRole('button', { name: /^Hand sample/ })).toBeNull();
});

test('a denied camera is explained, with a button that opens settings', async () => {
  const { platform } = await openCapture({ cameraPermission: 'denied' });

  await pressButtons('Camera', 'Open settings');

  expect(platform.calls.openSettingsCount).toBe(1);
});

test('a denied camera offers the library', async () => {
  await openCapture({ cameraPermission: 'denied' });

  await pressButtons('Camera', 'Choose from library');

  expect(getButton('Next')).toBeOnTheScreen();
});

test('a blocked library is not offered', async () => {
  await openCapture({ libraryPermission: 'blocked' });

  expect(screen.queryByRole('button', { name: 'Library' })).toBeNull();
  expect(screen.getByText(/library access is off/)).toBeOnTheScreen();
});

test('a small photo is refused with the minimum size', async () => {
  const { platform } = await openCapture();
  const uri = platform.files.createTemporaryFile({ width: 400, height: 300 });
  jest.spyOn(platform.photoPicker, 'pickFromLibrary').mockResolvedValue(uri);

  await pressButtons('Library');

  expect(screen.getByText(/at least 512 pixels/)).toBeOnTheScreen();
});

test('an accepted camera photo opens the builder and is listed as recent', async () => {
  await openCapture();

  await pressButtons('Camera', 'Take photo', 'Use photo', 'Back');

  expect(getButton('Recent photo 1')).toBeOnTheScreen();
});

test('Retake deletes the discarded photo', async () => {
  const { platform } = await openCapture();

  await pressButtons('Camera', 'Take photo', 'Retake');

  expect(platform.files.listTemporaryUris()).toEqual([]);
  expect(getButton('Take photo')).toBeEnabled();
});

test('the camera guide switches between left and right', async () => {
  await openCapture();

  await pressButtons('Camera', 'Switch side');

  expect(screen.getByRole('heading', { name: 'Right hand' })).toBeOnTheScreen();
});

test('a camera that fails to start offers the system camera', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await openCapture({ cameraView: 'failing' });

  await pressButtons('Camera', 'Use phone camera');

  expect(getButton('Next')).toBeOnTheScreen();
});

test('a render error shows the fallback, which leads back to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await openCapture({ cameraView: 'render_error' });

  await pressButtons('Camera', 'Back to Home');

  expect(screen.getByText('No designs yet')).toBeOnTheScreen();
});
