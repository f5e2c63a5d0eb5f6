export interface Settings {
  isHapticsEnabled: boolean;
}
