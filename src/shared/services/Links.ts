import type { Unsubscribe } from './Unsubscribe';

export type Links = {
  /** The `evenwave://` link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
  /** Hands a `tel:` or `https:` URL to the system. */
  openUrl(url: string): Promise<void>;
};
