export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** Calls `callback` after `delayMs`. Returns the function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}
