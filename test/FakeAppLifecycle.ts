import type { AppLifecycle, LifecycleState } from '../src/platform/appLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly listeners = new Set<(state: LifecycleState) => void>();

  subscribe(listener: (state: LifecycleState) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emitState(state: LifecycleState) {
    for (const listener of [...this.listeners]) listener(state);
  }
}
