import { act, screen } from '@testing-library/react-native';

import {
  DEFAULT_BRIEF,
  getButton,
  openResult,
  pressButtons,
  renderWithDesigns,
} from './support/userActions';

test('shows the divider at 50% and a chip for each choice', async () => {
  await renderWithDesigns();

  await openResult();

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 50 });
  for (const label of [
    'Colour: Milky pink',
    'Shape: Almond',
    'Length: Medium',
    'Style: French tip',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('Save to photos saves the result and confirms it', async () => {
  const { platform, designs } = await renderWithDesigns();

  await pressButtons(DEFAULT_BRIEF, 'Save to photos');

  expect(platform.calls.savedUris).toEqual([platform.files.getUri(designs[0]!.result!.fileName)]);
  expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();
});

test('a denied save offers to open settings', async () => {
  const { platform, scenario } = await renderWithDesigns();
  await act(async () => scenario.setState({ savePermission: 'denied' }));

  await pressButtons(DEFAULT_BRIEF, 'Save to photos', 'Open settings');

  expect(platform.calls.openSettingsCount).toBe(1);
});

test('a save on a full phone names the cause', async () => {
  const { scenario } = await renderWithDesigns();
  await act(async () => scenario.setState({ storage: 'full' }));

  await pressButtons(DEFAULT_BRIEF, 'Save to photos');

  expect(screen.getByText('Your phone is full')).toBeOnTheScreen();
});

test('Try variation opens the builder on Colour with the design selected', async () => {
  await renderWithDesigns([{}, { colorId: 'mocha' }]);

  await pressButtons(DEFAULT_BRIEF, 'Try variation');

  expect(screen.getByRole('radio', { name: 'Milky pink' })).toBeChecked();
  expect(getButton(/^Nail check/)).toBeOnTheScreen();
});

test('Delete keeps the design when the user cancels', async () => {
  await renderWithDesigns();

  await pressButtons(DEFAULT_BRIEF, 'Delete', 'Cancel', 'Back');

  expect(getButton(DEFAULT_BRIEF)).toBeOnTheScreen();
});

test('a confirmed Delete removes the files and returns to Home', async () => {
  const { platform } = await renderWithDesigns();

  await pressButtons(DEFAULT_BRIEF, 'Delete', 'Delete');

  expect(screen.getByText('No designs yet')).toBeOnTheScreen();
  expect(await platform.files.listFileNames()).toEqual([]);
});

test('a missing image is restored without a credit', async () => {
  const { platform, server, designs } = await renderWithDesigns();
  await platform.files.deleteFile(designs[0]!.result!.fileName);

  await pressButtons(DEFAULT_BRIEF, 'Restore design');

  expect(getButton('Send to nail tech')).toBeOnTheScreen();
  expect(server.ledger.packCredits).toBe(9);
});
