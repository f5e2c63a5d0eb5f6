import { version } from '../../../package.json';
import handSample from '../../../src/assets/samples/hand_light.jpg';
import type { PlatformServices } from '../../../src/platform';
import { createFakeCameraView } from '../fakes/createFakeCameraView';
import { createFakeSafeAreaProvider } from '../fakes/createFakeSafeAreaProvider';
import { FakeBilling } from '../fakes/FakeBilling';
import {
  createFakeNetworkMonitor,
  createFakePermissions,
  createFakePhotoLibrary,
  createFakeSecureStorage,
} from '../fakes/fakeDevice';
import { openBrowserFiles } from './browserFiles';
import { BrowserGradientView } from './BrowserGradientView';
import { browserImageEditor } from './browserImageEditor';
import {
  browserPhotoPicker,
  browserShareSheet,
  browserViewCapture,
  downloadImage,
} from './browserMedia';
import { browserScenario as scenario } from './browserScenario';
import { showSystemDialog } from './showSystemDialog';

function showSystemScreen(title: string): void {
  showSystemDialog({ title, message: 'On a phone, the system opens this screen.' });
}

/** The `insetTop` and `insetBottom` query parameters set the safe area. */
export async function createBrowserServices(query: URLSearchParams) {
  const cameraSceneUri = String(handSample);
  return {
    config: { apiUrl: import.meta.env.VITE_API_URL, appVersion: version },
    billing: new FakeBilling({
      scenario,
      storage: localStorage,
      onOpenManage: () => showSystemScreen('Store subscriptions'),
    }),
    secureStorage: createFakeSecureStorage(scenario, localStorage),
    files: await openBrowserFiles(scenario),
    imageEditor: browserImageEditor,
    photoPicker: browserPhotoPicker,
    photoLibrary: createFakePhotoLibrary(scenario, downloadImage),
    permissions: createFakePermissions(scenario, () => showSystemScreen('System settings')),
    shareSheet: browserShareSheet,
    viewCapture: browserViewCapture,
    network: createFakeNetworkMonitor(scenario),
    haptics: { trigger: () => {} },
    SafeAreaProvider: createFakeSafeAreaProvider(
      Number(query.get('insetTop')),
      Number(query.get('insetBottom')),
    ),
    GradientView: BrowserGradientView,
    CameraView: createFakeCameraView(scenario, cameraSceneUri, async () => cameraSceneUri),
  } satisfies PlatformServices;
}
