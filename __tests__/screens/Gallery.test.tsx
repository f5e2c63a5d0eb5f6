import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';

import { DATABASE_NAME } from '../../src/db/database';
import { renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';
import {
  DEFAULT_BRIEF,
  getButton,
  pressButtons,
  pressControl,
  renderWithDesigns,
} from './support/userActions';

const OVAL_BRIEF = 'Oval, medium, milky pink, French tip';

// FlatList renders again on a timer, which would fire outside `act`.
beforeEach(() => jest.useFakeTimers());

async function openGallery() {
  await renderWithDesigns([{}, { shape: 'oval' }]);
  await pressButtons('See all');
}

async function openComparison() {
  await openGallery();
  await pressButtons('Compare');
  await pressControl('checkbox', DEFAULT_BRIEF);
  await pressControl('checkbox', OVAL_BRIEF);
  await pressButtons('Compare');
}

test('the empty state leads to Capture', async () => {
  await renderApp();

  await pressButtons('See all', 'New design');

  expect(screen.getByRole('heading', { name: 'Your photo' })).toBeOnTheScreen();
});

test('a filter without matches offers to show all designs', async () => {
  await openGallery();

  await pressControl('tab', 'Foot');
  expect(screen.getByText('No foot designs yet')).toBeOnTheScreen();
  await pressButtons('Show all designs');

  expect(screen.getByText('2 designs')).toBeOnTheScreen();
});

test('Favourites lists only the designs with a heart', async () => {
  await openGallery();
  await pressButtons(OVAL_BRIEF);
  await pressControl('switch', 'Favourite');
  await pressButtons('Back');

  await pressControl('switch', 'Favourites');

  expect(getButton(OVAL_BRIEF)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: DEFAULT_BRIEF })).toBeNull();
});

test.each(['longPress', 'accessibilityAction'])(
  '%s deletes a design after asking',
  async eventName => {
    await openGallery();

    fireEvent(getButton(OVAL_BRIEF), eventName, { nativeEvent: { actionName: 'delete' } });
    await pressButtons('Delete');

    expect(screen.getByText('1 design')).toBeOnTheScreen();
  },
);

test('a thumbnail that fails to load is marked as missing', async () => {
  await openGallery();

  fireEvent(within(getButton(OVAL_BRIEF)).UNSAFE_getByType(Image), 'error');

  expect(screen.getByText('Image missing')).toBeOnTheScreen();
});

test('Back leaves the selection before it leaves the Gallery', async () => {
  await openGallery();

  await pressButtons('Compare', 'Back');

  expect(screen.getByText('2 designs')).toBeOnTheScreen();
});

test('Compare shows two picked designs side by side', async () => {
  await openComparison();

  expect(screen.getByLabelText('Shape: Almond and Oval')).toBeOnTheScreen();
  expect(screen.getByRole('slider', { name: 'Divider between the two designs' })).toBeOnTheScreen();
});

test('deleting a compared design returns to the Gallery', async () => {
  await openComparison();

  await pressButtons('Open design B', 'Delete', 'Delete');

  expect(screen.getByText('1 design')).toBeOnTheScreen();
});

describe('while storage does not answer', () => {
  const spyOnKeyListing = () => jest.spyOn(createAsyncStorage(DATABASE_NAME), 'getAllKeys');

  afterEach(() => spyOnKeyListing().mockRestore());

  test('a slow read shows a loading state', async () => {
    const device = createTestDevice();
    spyOnKeyListing().mockReturnValue(new Promise(() => {}));
    await renderApp(device);

    await pressButtons('See all');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('Retry after a failed read loads the designs', async () => {
    const device = createTestDevice();
    const errorLog = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const keyListing = spyOnKeyListing().mockRejectedValue(new Error('read failed'));
    await renderApp(device);
    await pressButtons('See all');
    expect(screen.getByText("Your designs didn't load")).toBeOnTheScreen();

    keyListing.mockRestore();
    errorLog.mockRestore();
    await pressButtons('Retry');

    expect(screen.getByText('No designs yet')).toBeOnTheScreen();
  });
});
