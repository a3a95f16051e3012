import { type ReactNode, useSyncExternalStore } from 'react';

import type { Store } from '../../src/shared/lib/createStore';
import type { PreviewServices } from '../browser/createPreviewServices';

export type SectionProps = { services: PreviewServices };

export const useStoreValue = <Value,>(store: Pick<Store<Value>, 'getValue' | 'subscribe'>): Value =>
  useSyncExternalStore(store.subscribe, store.getValue);

export const PanelSection = ({ title, children }: { title: string; children: ReactNode }) => (
  <section>
    <h2>{title}</h2>
    {children}
  </section>
);
