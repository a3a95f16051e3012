/** Only https pages open. The exception is our own server, which has no TLS in development. */
export const isAllowedPage = (url: string, apiUrl: string | undefined): boolean =>
  /^https:\/\//i.test(url) || (apiUrl !== undefined && url.startsWith(`${apiUrl}/`));
