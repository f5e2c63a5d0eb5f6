import { AxiosError, type AxiosAdapter } from 'axios';

import type { ScenarioStore } from './scenario';

/** Wraps an axios adapter so that its requests fail as `scenario.network` describes. */
export function createNetworkAdapter(scenario: ScenarioStore, adapter: AxiosAdapter): AxiosAdapter {
  return async config => {
    const { network } = scenario.getState();
    const isGeneration = config.url === '/designs/generate';
    if (network === 'offline' || network === 'server_down') {
      throw new AxiosError(`scenario.network=${network}`, AxiosError.ERR_NETWORK, config);
    }
    if (network === 'generation_timeout' && isGeneration) {
      throw new AxiosError(`scenario.network=${network}`, AxiosError.ETIMEDOUT, config);
    }

    const response = await adapter(config);
    if (network === 'lost_response' && isGeneration) {
      scenario.setState({ network: 'server_down' });
      throw new AxiosError(`scenario.network=${network}`, AxiosError.ERR_NETWORK, config);
    }
    return response;
  };
}
