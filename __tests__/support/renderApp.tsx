import { act, render } from '@testing-library/react-native';

import { App } from '../../App';
import { createTestDevice, flushPromises, type TestDevice } from './testDevice';

/** Renders the whole app on `device`, and resolves once it has loaded and synced. */
export async function renderApp(device: TestDevice = createTestDevice()): Promise<TestDevice> {
  render(<App services={device.platform} />);
  await act(flushPromises);
  return device;
}
