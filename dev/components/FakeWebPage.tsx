import { useEffect } from 'react';

import type { WebPageProps } from '../../src/shared/services/PlatformComponents';

/** Frames the server's own pages. Other sites refuse to be framed, so it links to those. */
export const FakeWebPage = ({ url, onLoad }: WebPageProps) => {
  useEffect(() => onLoad(), [onLoad]);
  return url.startsWith(location.origin) ? (
    <iframe className="web-page" title="Web page" src={url} />
  ) : (
    <p className="web-page-link">
      On a phone, the web view shows{' '}
      <a href={url} target="_blank" rel="noreferrer">
        {url}
      </a>
    </p>
  );
};
