import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { renderApp } from '../support/renderApp';
import { pressButtons, pressControl } from './support/userActions';

let backListeners: Parameters<typeof BackHandler.addEventListener>[1][] = [];

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.unshift(listener);
    return { remove: () => (backListeners = backListeners.filter(other => other !== listener)) };
  });
});

afterEach(() => jest.restoreAllMocks());

/** Like Android, calls the newest listener first and stops at the one that handles the press. */
function pressBackButton() {
  return act(async () => backListeners.some(listener => listener({} as never)));
}

test('goes to the previous builder step', async () => {
  await renderApp();
  await pressButtons('New design', 'Hand sample, light skin');
  await pressControl('tab', 'Length');

  await pressBackButton();

  expect(screen.getByRole('tab', { name: 'Shape' })).toBeSelected();
});

test('closes a dialog and stays on the screen', async () => {
  await renderApp();
  await pressButtons('Settings', 'Delete all my designs');

  await pressBackButton();

  expect(screen.queryByText('Delete all your designs?')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
