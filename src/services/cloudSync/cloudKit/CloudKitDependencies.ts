import type { Clock } from '../../clock/Clock';
import type { KeyValueStorage } from '../../storage/KeyValueStorage';
import type { Spec } from '../specs/NativeCloudKitIOS';

export type CloudKitDependencies = {
  native: Spec;
  storage: KeyValueStorage;
  clock: Clock;
  openUrl: (url: string) => Promise<void>;
};
