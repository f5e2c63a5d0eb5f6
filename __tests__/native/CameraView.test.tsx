import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';

import { CameraView } from '../../src/platform/native/CameraView';
import { resetFileSystem } from './support/fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/fakeFileSystem'));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
}));

function renderCamera({ hasTorch = true, isTorchOn = false } = {}) {
  const controller = { device: { hasTorch }, setTorchMode: jest.fn(async () => {}) };
  const photoOutput = { capturePhotoToFile: jest.fn() };
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  usePhotoOutput.mockReturnValue(photoOutput);
  Camera.mockImplementation(({ ref }) => {
    ref.current = { controller };
    return null;
  });
  render(<CameraView {...props} isActive isTorchOn={isTorchOn} />);
  return { ...props, controller, photoOutput };
}

function emitCameraEvent(eventName, ...args) {
  return act(async () => Camera.mock.lastCall[0][eventName](...args));
}

beforeEach(resetFileSystem);
afterEach(() => jest.restoreAllMocks());

test.each([true, false])('reports hasTorch=%s when the session starts', async hasTorch => {
  const { onReady } = renderCamera({ hasTorch });

  await emitCameraEvent('onStarted');

  expect(onReady).toHaveBeenCalledWith({ hasTorch });
});

test('reports a camera that cannot start', async () => {
  const { onError } = renderCamera();
  const error = new Error('No CameraDevice exists at position "back"');

  await emitCameraEvent('onError', error);

  expect(onError).toHaveBeenCalledWith(error);
});

test('uses the Android preview that supports clipping', () => {
  renderCamera();

  expect(Camera.mock.lastCall[0].implementationMode).toBe('compatible');
});

test('sets the torch only once the session runs', async () => {
  const { controller } = renderCamera({ isTorchOn: true });
  expect(controller.setTorchMode).not.toHaveBeenCalled();

  await emitCameraEvent('onStarted');

  expect(controller.setTorchMode).toHaveBeenCalledWith('on');
});

test('does not set the torch of a device without one', async () => {
  const { controller } = renderCamera({ hasTorch: false });

  await emitCameraEvent('onStarted');

  expect(controller.setTorchMode).not.toHaveBeenCalled();
});

test('logs a torch failure without reporting a camera error', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { controller, onError } = renderCamera({ isTorchOn: true });
  controller.setTorchMode.mockRejectedValue(new Error('Camera is not active'));

  await emitCameraEvent('onStarted');

  expect(warn).toHaveBeenCalledTimes(1);
  expect(onError).not.toHaveBeenCalled();
});

test('takePhoto resolves to a file URI', async () => {
  const { ref, photoOutput } = renderCamera();
  photoOutput.capturePhotoToFile.mockResolvedValue({ filePath: '/tmp/photo.jpg' });

  expect(await ref.current.takePhoto()).toBe('file:///tmp/photo.jpg');
});

test('takePhoto rejects when the capture fails', async () => {
  const { ref, photoOutput } = renderCamera();
  photoOutput.capturePhotoToFile.mockRejectedValue(new Error('Camera is closed'));

  await expect(ref.current.takePhoto()).rejects.toThrow('Camera is closed');
});
