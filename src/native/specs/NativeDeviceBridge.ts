import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  readQueueFiles(): Promise<Array<{ name: string; contents: string }>>;
  deleteQueueFile(name: string): Promise<void>;
  quarantineQueueFile(name: string): Promise<void>;
  writeSnapshot(contents: string): Promise<void>;
  clearSnapshot(): Promise<void>;
  getWatchStatus(): Promise<'unsupported' | 'not_paired' | 'app_not_installed' | 'ready'>;
  /** The URL that opened the iOS scene, which `Linking` does not receive. Null on Android. */
  getSceneLaunchUrl(): Promise<string | null>;
  readonly onQueueChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DeviceBridge');
