import { getServerUrls } from '../../dev/scripts/serverClient';
import { createIsolatedEnvironment } from '../../dev/scripts/serverStack';

export const STACK_ENVIRONMENT = createIsolatedEnvironment(
  'e2e',
  Number(process.env.E2E_PORT_BASE ?? 8600),
);
export const SERVER_URLS = getServerUrls(STACK_ENVIRONMENT);
export const PREVIEW_URL = `http://127.0.0.1:${STACK_ENVIRONMENT.PREVIEW_PORT}`;
