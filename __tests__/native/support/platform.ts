import { Platform } from 'react-native';

/** `jest.restoreAllMocks` undoes this. */
export function setAndroidApiLevel(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}
