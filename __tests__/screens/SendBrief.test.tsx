import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_BRIEF, getButton, pressButtons, renderWithDesigns } from './support/userActions';

const EDITED_BRIEF = 'Keep the tips thin, please.';

async function openBrief() {
  const device = await renderWithDesigns();
  await pressButtons(DEFAULT_BRIEF, 'Send to nail tech');
  return device;
}

function getField() {
  return screen.getByLabelText('Your brief');
}

test('prefills the brief and counts its characters', async () => {
  await openBrief();

  expect(getField()).toHaveDisplayValue(DEFAULT_BRIEF);
  expect(screen.getByText('38 / 280')).toBeOnTheScreen();
});

test('the card gives the service, hex value, length in millimetres and the edited brief', async () => {
  await openBrief();

  fireEvent.changeText(getField(), EDITED_BRIEF);

  for (const text of ['Manicure', '#F2BFC7', 'about 6 mm', EDITED_BRIEF]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('Share sends the result, the card and the edited text', async () => {
  const { platform } = await openBrief();
  fireEvent.changeText(getField(), EDITED_BRIEF);

  await pressButtons('Share');

  expect(platform.calls.sharedContents).toEqual([
    { imageUris: [expect.any(String), expect.any(String)], message: EDITED_BRIEF },
  ]);
});

test('a cancelled share shows no error', async () => {
  const { platform } = await openBrief();
  jest.spyOn(platform.shareSheet, 'share').mockResolvedValue('cancelled');

  await pressButtons('Share');

  expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
  expect(getButton('Share')).not.toBeBusy();
});

test('an edit survives leaving the screen without sharing', async () => {
  await openBrief();
  fireEvent.changeText(getField(), EDITED_BRIEF);

  await pressButtons('Back', 'Send to nail tech');

  expect(getField()).toHaveDisplayValue(EDITED_BRIEF);
});
