import { useEffect, useState } from 'react';

import type { Mail } from '../scripts/serverClient';
import { PanelSection, type SectionProps } from './PanelSection';

const POLL_INTERVAL_MS = 1500;

/** The link that the mail's web page would open in the app. */
const findAppLink = (mail: Mail): string | undefined => {
  const query = mail.text.match(/\/open#(\S+)/)?.[1];
  return query && `evenwave://sign-in?${query}`;
};

export const MailSection = ({ services: { httpClient, links } }: SectionProps) => {
  const [address, setAddress] = useState('');
  const [lastMail, setLastMail] = useState<Mail>();

  useEffect(() => {
    const interceptorId = httpClient.interceptors.request.use(config => {
      if (config.url === '/auth/magic/request') {
        setAddress(config.data.email);
      }
      return config;
    });
    return () => httpClient.interceptors.request.eject(interceptorId);
  }, [httpClient]);

  useEffect(() => {
    const timer = setInterval(async () => {
      const response =
        address && (await fetch(`/messages?to=${encodeURIComponent(address)}`).catch(() => null));
      setLastMail(response && response.ok ? (await response.json()).at(-1) : undefined);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [address]);

  const appLink = lastMail && findAppLink(lastMail);
  return (
    <PanelSection title="Mail">
      <input
        aria-label="Mailbox"
        placeholder="Address to read"
        value={address}
        onChange={event => setAddress(event.target.value)}
      />
      {lastMail ? <pre>{`${lastMail.subject}\n\n${lastMail.text}`}</pre> : <p>No mail yet.</p>}
      {appLink && (
        <button onClick={() => links.receiveUrl(appLink)}>Open the link in the app</button>
      )}
    </PanelSection>
  );
};
