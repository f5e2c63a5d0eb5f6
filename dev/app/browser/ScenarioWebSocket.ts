import { browserScenario } from './browserScenario';

/** A WebSocket that cannot stay connected while `scenario.network` is `server_down`. */
export class ScenarioWebSocket extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    const closeIfServerDown = () => {
      if (browserScenario.getState().network === 'server_down') {
        this.close();
      }
    };
    this.addEventListener('open', closeIfServerDown);
    this.addEventListener('close', browserScenario.subscribe(closeIfServerDown));
  }
}
