import type { Connectivity } from '../src/platform/connectivity';

export class FakeConnectivity implements Connectivity {
  private readonly listeners = new Set<(isOffline: boolean) => void>();
  private isDisconnected = false;

  async isOffline() {
    return this.isDisconnected;
  }

  subscribe(listener: (isOffline: boolean) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setOffline(isOffline: boolean) {
    this.isDisconnected = isOffline;
    for (const listener of [...this.listeners]) listener(isOffline);
  }
}
