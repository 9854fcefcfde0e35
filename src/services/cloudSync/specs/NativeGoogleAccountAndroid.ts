import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * Authorizes the `drive.file` scope through Google Play services. A rejection's `code` is the
 * decimal value of a `CommonStatusCodes` constant. The `Android` suffix excludes the module from
 * iOS codegen.
 */
export interface Spec extends TurboModule {
  /** Shows the account chooser and the consent screen. Resolves with an access token. */
  requestConsent(): Promise<string>;
  /** Shows no interface. Rejects with `RESOLUTION_REQUIRED` when the user must consent again. */
  getAccessToken(email: string): Promise<string>;
  /** Removes `accessToken` from the cache of Play services. */
  clearAccessToken(accessToken: string): Promise<void>;
  /** Shows the Drive picker for `fileId`. Picking the file grants the app access to it. */
  pickFile(email: string, fileId: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('GoogleAccountAndroid');
