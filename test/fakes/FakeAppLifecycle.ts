import type { AppLifecycle } from '../../src/services/appLifecycle/AppLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  private isActive = true;
  private readonly listeners = new Set<() => void>();

  isForeground() {
    return this.isActive;
  }

  addForegroundListener(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  enterBackground() {
    this.isActive = false;
  }

  enterForeground() {
    this.isActive = true;
    this.listeners.forEach((listener) => listener());
  }
}
