import { setUpServer, startProcesses } from './serverStack';

// Playwright runs this with an isolated environment, and waits for the preview to proxy /health.

const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel error';

setUpServer({ shouldReset: true });
startProcesses([
  { name: 'preview', command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS}` },
]).result.catch(() => process.exit(1));
