import axios, { type AxiosInstance } from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;

export const createHttpClient = (apiUrl: string): AxiosInstance =>
  axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
