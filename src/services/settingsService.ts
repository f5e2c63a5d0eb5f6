import type { HapticFeedback } from '../platform';
import { logError } from './common/logError';
import type { ServiceContext } from './ServiceContext';

export function createSettingsService({ platform, stores, repositories }: ServiceContext) {
  async function loadSettings(): Promise<void> {
    const settings = await repositories.settings.readValue().catch(logError);
    if (settings) {
      stores.settings.setState(settings);
    }
  }

  function setHapticsEnabled(isHapticsEnabled: boolean): void {
    stores.settings.setState({ isHapticsEnabled });
    repositories.settings.writeValue(stores.settings.getState()).catch(logError);
  }

  function triggerHaptic(feedback: HapticFeedback): void {
    if (stores.settings.getState().isHapticsEnabled) {
      platform.haptics.trigger(feedback);
    }
  }

  return { loadSettings, setHapticsEnabled, triggerHaptic };
}
