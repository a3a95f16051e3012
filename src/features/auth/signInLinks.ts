import { useEffect, useEffectEvent } from 'react';

import { logError } from '../../shared/lib/logError';
import type { Links } from '../../shared/services/Links';
import { useServices } from '../../shared/services/servicesContext';
import type { Unsubscribe } from '../../shared/services/Unsubscribe';
import { parseSignInLink } from './parseSignInLink';
import type { EmailProof } from './signIn';

type LinkListener = (link: EmailProof) => void;

const listenersByService = new WeakMap<Links, LinkListener[]>();

/** Subscribes once for the life of the app, so that the launch link is delivered only once. */
const startLinkDelivery = (links: Links): LinkListener[] => {
  const listeners: LinkListener[] = [];
  const deliverUrl = (url: string | null): void => {
    const link = url === null ? null : parseSignInLink(url);
    if (link) {
      listeners.at(-1)?.(link);
    }
  };
  links.onUrl(deliverUrl);
  links.getInitialUrl().then(deliverUrl, error => logError('reading the launch link', error));
  listenersByService.set(links, listeners);
  return listeners;
};

/** Only the newest listener receives a link, so a screen that awaits a code takes precedence. */
export const subscribeToSignInLinks = (links: Links, listener: LinkListener): Unsubscribe => {
  const listeners = listenersByService.get(links) ?? startLinkDelivery(links);
  listeners.push(listener);
  return () => {
    listeners.splice(listeners.indexOf(listener), 1);
  };
};

export const useSignInLink = (listener: LinkListener): void => {
  const { links } = useServices();
  const handleLink = useEffectEvent(listener);
  useEffect(() => subscribeToSignInLinks(links, link => handleLink(link)), [links]);
};
