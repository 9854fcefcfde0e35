import type { PreviewApp } from '../PreviewApp';

/** Walks through part of the app, and calls `inspect` on each state that it reaches. */
export type Scenario = (
  app: PreviewApp,
  inspect: (stateName: string) => Promise<void>,
) => Promise<void>;
