import { act, fireEvent, screen } from '@testing-library/react-native';

import type { DesignOptions } from '../../../src/types';
import { renderApp } from '../../support/renderApp';
import { createTestDevice, flushPromises } from '../../support/testDevice';

type Name = string | RegExp;

export const DEFAULT_BRIEF = 'Almond, medium, milky pink, French tip';

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export async function pressControl(role: string, name: Name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(flushPromises);
}

export async function pressButtons(...names: Name[]) {
  for (const name of names) {
    await pressControl('button', name);
  }
}

/** From Home to the builder's last step, with the options of DEFAULT_BRIEF. */
export async function prepareDesign() {
  await pressButtons(/^Classic French/, 'Hand sample, light skin');
}

/** Renders Home with one stored design for each entry of `optionsList`, the last one newest. */
export async function renderWithDesigns(optionsList: Partial<DesignOptions>[] = [{}]) {
  const device = createTestDevice({ packCredits: 10 });
  const app = await device.launchApp();
  const designs = [];
  for (const options of optionsList) {
    designs.push(await app.createDesign(options));
  }
  app.killApp();
  await renderApp(device);
  return { ...device, designs };
}

/** From Home. Jest computes no layout, so this also reports the viewer's size. */
export async function openResult() {
  await pressButtons(DEFAULT_BRIEF);
  fireEvent(screen.getByTestId('result-viewer'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 600 } },
  });
}
