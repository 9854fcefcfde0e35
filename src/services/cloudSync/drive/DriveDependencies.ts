import type { AppLifecycle } from '../../appLifecycle/AppLifecycle';
import type { Clock } from '../../clock/Clock';
import type { ShareSheet } from '../../shareSheet/ShareSheet';
import type { KeyValueStorage } from '../../storage/KeyValueStorage';
import type { Spec } from '../specs/NativeGoogleAccountAndroid';

export type GoogleAccountModule = Omit<Spec, 'getConstants'>;

/** The subset of React Native's `Linking` that reports opened links. */
export interface LinkSource {
  getInitialURL(): Promise<string | null | undefined>;
  addEventListener(type: 'url', listener: (event: { url: string }) => void): unknown;
}

export type DriveDependencies = {
  appLifecycle: AppLifecycle;
  /** The origin of the Drive API, without a trailing slash. */
  baseUrl: string;
  clock: Clock;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  googleAccount: GoogleAccountModule;
  linking: LinkSource;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
};
