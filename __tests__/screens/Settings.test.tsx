import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';
import { pressButtons, renderWithDesigns } from './support/userActions';

test('shows the plan, its renewal date and the allowance', async () => {
  await renderApp(createTestDevice({ plan: 'monthly', planUsed: 1 }));

  await pressButtons('Settings');

  expect(screen.getByText('Monthly plan')).toBeOnTheScreen();
  expect(screen.getByText(/^Renews on .*February.* 2030$/)).toBeOnTheScreen();
  expect(screen.getByText('19 of 20 left this month')).toBeOnTheScreen();
});

test('asks for a new payment method during the grace period', async () => {
  const device = createTestDevice({ plan: 'monthly' });
  const entitlement = { ...device.server.getEntitlement(), isInGracePeriod: true };
  jest.spyOn(device.server, 'getEntitlement').mockReturnValue(entitlement);
  await renderApp(device);

  await pressButtons('Settings');

  expect(screen.getByText(/renewal payment failed/)).toBeOnTheScreen();
});

test('a press gives no haptic once Haptics is off', async () => {
  const { platform } = await renderApp();
  await pressButtons('Settings');
  expect(platform.calls.hapticFeedbacks).toEqual(['selection']);

  await act(async () => fireEvent(screen.getByRole('switch'), 'valueChange', false));
  await pressButtons('Back');

  expect(platform.calls.hapticFeedbacks).toEqual(['selection']);
});

test('Delete all my designs asks first, and keeps the credits', async () => {
  await renderWithDesigns([{}, { shape: 'oval' }]);

  await pressButtons('Settings', 'Delete all my designs', 'Delete all', 'Back');

  expect(screen.getByText('No designs yet')).toBeOnTheScreen();
  expect(screen.getByText('8 pack credits')).toBeOnTheScreen();
});
