import type { Clock } from '../../src/services/clock/Clock';

type Timer = { dueAt: number; callback: () => void };

export class ManualClock implements Clock {
  private time: number;
  private readonly timers = new Set<Timer>();

  constructor(time: number) {
    this.time = time;
  }

  now() {
    return this.time;
  }

  startTimer(callback: () => void, delayMs: number) {
    const timer = { dueAt: this.time + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Moves the time forward, then runs each timer that has become due, once. */
  advance(durationMs: number) {
    this.time += durationMs;
    for (const timer of [...this.timers]) {
      if (timer.dueAt <= this.time && this.timers.delete(timer)) timer.callback();
    }
  }
}
