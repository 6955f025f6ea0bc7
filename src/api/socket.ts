import type { AccessTokenSource } from './client';

type Listener<Data> = (data: Data) => void;

const SUBPROTOCOL = 'pennyglow';
const INITIAL_RETRY_DELAY_MILLISECONDS = 500;
const MAX_RETRY_DELAY_MILLISECONDS = 15_000;
const PING_INTERVAL_MILLISECONDS = 20_000;

/**
 * The authenticated WebSocket. It reconnects with backoff until `stop`. Besides the server's
 * events, it emits "ready" after each connection and "closed" after each loss.
 */
export class EventSocket {
  isConnected = false;

  private readonly listeners = new Map<string, Set<Listener<never>>>();
  private webSocket: WebSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private attemptId = 0;

  constructor(
    private readonly apiUrl: string,
    private readonly tokenSource: AccessTokenSource,
  ) {}

  start(): void {
    this.stop();
    this.failureCount = 0;
    void this.connect();
  }

  stop(): void {
    this.attemptId += 1;
    clearTimeout(this.timer);
    if (this.webSocket) {
      this.webSocket.onclose = this.webSocket.onmessage = null;
      this.webSocket.close();
      this.webSocket = null;
    }
    if (this.isConnected) {
      this.isConnected = false;
      this.emitEvent('closed', {});
    }
  }

  /** Returns false, and sends nothing, while the socket is down. */
  sendEvent(type: string, data: object): boolean {
    if (this.isConnected) this.webSocket?.send(JSON.stringify({ type, data }));
    return this.isConnected;
  }

  /** Returns a function that removes the listener. */
  addListener<Data>(type: string, listener: Listener<Data>): () => void {
    const listeners = this.listeners.get(type) ?? new Set();
    this.listeners.set(type, listeners.add(listener));
    return () => listeners.delete(listener);
  }

  private async connect(): Promise<void> {
    const attemptId = this.attemptId;
    const accessToken = await this.tokenSource.getAccessToken().catch(() => null);
    if (attemptId !== this.attemptId) return;
    if (accessToken === null) return this.scheduleReconnection();

    const url = `${this.apiUrl.replace(/^http/, 'ws')}/socket`;
    this.webSocket = new WebSocket(url, [SUBPROTOCOL, accessToken]);
    this.webSocket.onmessage = (message) => this.handleFrame(message.data);
    this.webSocket.onclose = () => {
      // A refused handshake exposes no status, so an expired token is the assumed cause.
      if (!this.isConnected) this.tokenSource.discardAccessToken(accessToken);
      this.scheduleReconnection();
    };
    this.schedulePing();
  }

  private handleFrame(frame: string): void {
    const { type, data } = JSON.parse(frame) as { type: string; data: unknown };
    if (type === 'ready') {
      this.isConnected = true;
      this.failureCount = 0;
    }
    this.schedulePing();
    this.emitEvent(type, data);
  }

  /** A dead mobile connection never closes by itself, so silence after a ping counts as a loss. */
  private schedulePing(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.sendEvent('ping', {});
      this.timer = setTimeout(() => this.scheduleReconnection(), PING_INTERVAL_MILLISECONDS / 2);
    }, PING_INTERVAL_MILLISECONDS);
  }

  private scheduleReconnection(): void {
    this.stop();
    const delay = Math.min(
      INITIAL_RETRY_DELAY_MILLISECONDS * 2 ** this.failureCount,
      MAX_RETRY_DELAY_MILLISECONDS,
    );
    this.failureCount += 1;
    this.timer = setTimeout(() => void this.connect(), delay * (0.5 + Math.random() / 2));
  }

  private emitEvent(type: string, data: unknown): void {
    this.listeners.get(type)?.forEach((listener) => listener(data as never));
  }
}
