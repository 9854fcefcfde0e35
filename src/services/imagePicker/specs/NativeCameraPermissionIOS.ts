import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The `IOS` suffix excludes the module from Android codegen. */
export interface Spec extends TurboModule {
  /** Prompts if the user has not answered yet. Resolves with whether the camera may be used. */
  requestAccess(): Promise<boolean>;
}

/** `null` on Android, where the system's camera app takes the photo and no permission is needed. */
export default TurboModuleRegistry.get<Spec>('CameraPermissionIOS');
