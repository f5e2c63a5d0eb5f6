import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { pressButtons } from './support/userActions';

const MESSAGE = 'My pack has not arrived.';

async function fillForm(email: string, message: string) {
  const device = await renderApp();
  await pressButtons('Settings', 'Contact support');
  await act(async () => {
    fireEvent.changeText(screen.getByLabelText('Your email'), email);
    fireEvent.changeText(screen.getByLabelText('Message'), message);
  });
  return device;
}

test('sends the trimmed address and the message', async () => {
  const { server } = await fillForm(' planner@example.com ', MESSAGE);

  await pressButtons('Send message');

  expect(server.requests).toContainEqual({
    path: '/support-requests',
    body: { email: 'planner@example.com', message: MESSAGE },
  });
  expect(screen.getByText('Message sent')).toBeOnTheScreen();
});

test('shows an error beside each invalid field and sends nothing', async () => {
  const { server } = await fillForm('planner', '  ');

  await pressButtons('Send message');

  expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(screen.getByText(/^Write a message/)).toBeOnTheScreen();
  expect(server.countRequests('/support-requests')).toBe(0);
});

test('keeps the message when sending fails', async () => {
  const { scenario } = await fillForm('planner@example.com', MESSAGE);
  await act(async () => scenario.setState({ network: 'offline' }));

  await pressButtons('Send message', 'OK');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
});

test('Back asks before it discards typed text', async () => {
  await fillForm('', MESSAGE);

  await pressButtons('Back', 'Keep writing');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  await pressButtons('Back', 'Discard');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
