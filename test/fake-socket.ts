type SocketEventType = 'open' | 'message' | 'close';
type SocketListener = (event: object) => void;

/** A WebSocket that stays connecting until the test calls `emitEvent`. */
export class FakeSocket {
  onopen?: SocketListener;
  onmessage?: SocketListener;
  onclose?: SocketListener;
  readonly send = jest.fn();
  readonly close = jest.fn();

  emitEvent(type: SocketEventType, event: object = {}) {
    this[`on${type}`]?.(event);
  }
}
