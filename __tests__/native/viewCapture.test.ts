import { captureRef } from 'react-native-view-shot';

import { viewCapture } from '../../src/platform/native/viewCapture';
import { resetFileSystem } from './support/fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/fakeFileSystem'));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

beforeEach(resetFileSystem);

test.each(['/tmp/card.jpg', 'file:///tmp/card.jpg'])(
  'resolves to a file URI for %s',
  async path => {
    captureRef.mockResolvedValue(path);

    expect(await viewCapture.captureView({ current: {} })).toBe('file:///tmp/card.jpg');
  },
);

test('rejects when the view is not mounted', async () => {
  captureRef.mockRejectedValue(new Error('findNodeHandle failed to resolve view'));

  await expect(viewCapture.captureView({ current: null })).rejects.toThrow('findNodeHandle');
});
