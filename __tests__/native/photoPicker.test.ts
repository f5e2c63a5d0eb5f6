import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { photoPicker } from '../../src/platform/native/photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

describe.each([
  ['pickFromLibrary', 'unreadable_image', launchImageLibrary],
  ['takeWithSystemCamera', 'camera_unavailable', launchCamera],
])('%s', (methodName, expectedCode, launchPicker) => {
  test('resolves to the URI of the photo', async () => {
    launchPicker.mockResolvedValue({ assets: [{ uri: 'file:///tmp/photo.jpg' }] });

    expect(await photoPicker[methodName]()).toBe('file:///tmp/photo.jpg');
  });

  test('resolves to null when cancelled', async () => {
    launchPicker.mockResolvedValue({ didCancel: true });

    expect(await photoPicker[methodName]()).toBeNull();
  });

  test.each([{ errorCode: 'others', errorMessage: 'Activity error' }, { assets: [] }])(
    'rejects for the response %j',
    async response => {
      launchPicker.mockResolvedValue(response);

      await expect(photoPicker[methodName]()).rejects.toMatchObject({ code: expectedCode });
    },
  );
});
