import axios from 'axios';
import { AppRegistry } from 'react-native';

import { App } from '../../../App';
import { createNetworkAdapter } from '../fakes/createNetworkAdapter';
import { browserScenario } from './browserScenario';
import { createBrowserServices } from './createBrowserServices';
import { createPreviewControls } from './previewControls';

export async function startApp(rootElement: HTMLElement, query: URLSearchParams): Promise<void> {
  axios.defaults.adapter = createNetworkAdapter(browserScenario, axios.getAdapter('xhr'));
  const services = await createBrowserServices(query);
  window.lunulaPreview = createPreviewControls(services.billing, services.files);

  performance.mark('app-start');
  AppRegistry.registerComponent('Lunula', () => App);
  // react-native-web takes a DOM element as `rootTag`.
  AppRegistry.runApplication('Lunula', {
    rootTag: rootElement as never,
    initialProps: { services },
  });
}
