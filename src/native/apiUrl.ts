/** The preview's proxy, which serves the API and live updates on one origin as production does. */
const DEVELOPMENT_API_URL = 'http://localhost:5173/api';

export const resolveApiUrl = (
  configuredUrl: string | undefined,
  isDevelopment: boolean,
): string => {
  if (isDevelopment) {
    return configuredUrl ?? DEVELOPMENT_API_URL;
  }
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(`API_URL must start with https:// in a release build, got "${configuredUrl}"`);
  }
  return configuredUrl;
};

export const getOrigin = (url: string): string => url.split('/').slice(0, 3).join('/');
