import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Asks for seizure writing and sleep reading in one system sheet. */
  requestAccess(): Promise<'granted' | 'denied' | 'unsupported'>;
  /**
   * Replaces any document with the same `eventId`. `document` is CDA XML on iOS and FHIR JSON on
   * Android. The times are milliseconds since the epoch.
   */
  writeDocument(
    eventId: string,
    document: string,
    startTime: number,
    endTime: number,
  ): Promise<'written' | 'denied' | 'unsupported'>;
  /** Has no effect if no document has this `eventId`. */
  deleteDocument(eventId: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SeizureStore');
