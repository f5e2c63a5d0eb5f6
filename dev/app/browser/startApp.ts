import axios from 'axios';
import { AppRegistry, Dimensions } from 'react-native';

import { App } from '../../../App';
import { createNetworkAdapter } from '../fakes/createNetworkAdapter';
import { browserScenario } from './browserScenario';
import { createBrowserServices } from './createBrowserServices';
import { createPreviewControls } from './previewControls';
import { ScenarioWebSocket } from './ScenarioWebSocket';

export async function startApp(rootElement: HTMLElement, query: URLSearchParams): Promise<void> {
  axios.defaults.adapter = createNetworkAdapter(browserScenario, axios.getAdapter('xhr'));
  window.WebSocket = ScenarioWebSocket;
  const services = await createBrowserServices(query);
  window.lunulaPreview = createPreviewControls(services.billing, services.files);

  // react-native-web always reports 1. This changes the app's layouts, not its font sizes.
  Object.assign(Dimensions.get('window'), { fontScale: Number(query.get('fontScale') ?? 1) });

  performance.mark('app-start');
  AppRegistry.registerComponent('Lunula', () => App);
  // react-native-web takes a DOM element as `rootTag`.
  AppRegistry.runApplication('Lunula', {
    rootTag: rootElement as never,
    initialProps: { services },
  });
}
