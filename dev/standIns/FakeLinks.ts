import { createStore, type Store } from '../../src/shared/lib/createStore';
import type { Links } from '../../src/shared/services/Links';

export type FakeLinks = Links & {
  /** Opens an `evenwave://` link in the app. Before the app listens, it is the launch link. */
  receiveUrl(url: string): void;
  /** The URLs that the app handed to the system. */
  openedUrls: Store<string[]>;
};

export const createFakeLinks = (): FakeLinks => {
  const listeners = new Set<(url: string) => void>();
  const openedUrls = createStore<string[]>([]);
  let initialUrl: string | null = null;

  return {
    openedUrls,
    getInitialUrl: async () => initialUrl,
    onUrl: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openUrl: async url => openedUrls.setValue([...openedUrls.getValue(), url]),
    receiveUrl: url => {
      initialUrl = listeners.size === 0 ? url : initialUrl;
      listeners.forEach(listener => listener(url));
    },
  };
};
