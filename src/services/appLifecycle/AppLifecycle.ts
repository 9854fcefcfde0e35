export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` each time the app enters the foreground. Returns the unsubscribe function. */
  addForegroundListener(listener: () => void): () => void;
}
