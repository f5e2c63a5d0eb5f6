import { View } from 'react-native';

import type {
  GradientViewProps,
  HapticFeedback,
  PlatformServices,
  ShareContent,
  StoreTransaction,
} from '../../../src/platform';
import { createFakeCameraView } from './createFakeCameraView';
import { createFakeSafeAreaProvider } from './createFakeSafeAreaProvider';
import { FakeBilling } from './FakeBilling';
import {
  createFakeNetworkMonitor,
  createFakePermissions,
  createFakePhotoLibrary,
  createFakeSecureStorage,
} from './fakeDevice';
import { FakeFileSystem } from './FakeFileSystem';
import { createMemoryStorage } from './memoryStorage';
import { createScenarioStore } from './scenario';

function FakeGradientView({ style, children }: GradientViewProps) {
  return <View style={style}>{children}</View>;
}

/** An in-memory device for Jest. `scenario` controls it and `calls` records what the app did. */
export function createFakeServices(store: StoreTransaction['store'] = 'app_store') {
  const scenario = createScenarioStore();
  const files = new FakeFileSystem(scenario);
  const takePhoto = async (): Promise<string> => files.createTemporaryFile();
  const calls = {
    savedUris: [] as string[],
    sharedContents: [] as ShareContent[],
    hapticFeedbacks: [] as HapticFeedback[],
    openSettingsCount: 0,
    openManageCount: 0,
  };

  const services = {
    config: { apiUrl: 'https://api.lunula.test', appVersion: '1.0.0' },
    billing: new FakeBilling({ scenario, store, onOpenManage: () => calls.openManageCount++ }),
    secureStorage: createFakeSecureStorage(scenario, createMemoryStorage()),
    files,
    imageEditor: files,
    photoPicker: { pickFromLibrary: takePhoto, takeWithSystemCamera: takePhoto },
    photoLibrary: createFakePhotoLibrary(scenario, uri => calls.savedUris.push(uri)),
    permissions: createFakePermissions(scenario, () => calls.openSettingsCount++),
    shareSheet: {
      async share(content) {
        calls.sharedContents.push(content);
        return 'shared';
      },
    },
    viewCapture: { captureView: takePhoto },
    network: createFakeNetworkMonitor(scenario),
    haptics: { trigger: feedback => calls.hapticFeedbacks.push(feedback) },
    SafeAreaProvider: createFakeSafeAreaProvider(47, 34),
    GradientView: FakeGradientView,
    CameraView: createFakeCameraView(scenario, 'file:///camera.jpg', takePhoto),
  } satisfies PlatformServices;

  return { ...services, scenario, calls };
}
