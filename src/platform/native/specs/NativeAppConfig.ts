import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Values that Gradle and Xcode write into the app at build time. */
export interface Spec extends TurboModule {
  /** `LUNULA_API_URL`, or an empty string when the build had none. */
  getApiUrl(): string;
  getAppVersion(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAppConfig');
