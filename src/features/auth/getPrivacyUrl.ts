import type { AxiosInstance } from 'axios';

export const getPrivacyUrl = (httpClient: AxiosInstance): string =>
  httpClient.getUri({ url: '/privacy' });
