/** Replaces the global WebSocket. A test plays the server's side through `instances`. */
export class FakeSocket {
  static instances: FakeSocket[] = [];

  readonly sentMessages: string[] = [];
  isClosed = false;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;

  constructor(readonly url: string) {
    FakeSocket.instances.push(this);
  }

  send(message: string): void {
    this.sentMessages.push(message);
  }

  close(): void {
    this.isClosed = true;
    this.onclose?.();
  }

  receive(body: object): void {
    this.onmessage?.({ data: JSON.stringify(body) });
  }
}
