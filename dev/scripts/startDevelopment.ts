import { DEMO_CREDENTIALS } from '../demo/demoCredentials';
import { loadDemoAccount } from './loadDemoAccount';
import { getServerUrls } from './serverClient';
import { setUpServer, startProcesses, waitForUrl } from './serverStack';

const { PREVIEW_PORT = '5173', METRO_PORT = '8081' } = process.env;
const urls = getServerUrls(process.env);
const previewUrl = `http://127.0.0.1:${PREVIEW_PORT}`;

const announceWhenReady = async (): Promise<void> => {
  await Promise.all([urls.apiUrl, urls.mailUrl, previewUrl].map(waitForUrl));
  await loadDemoAccount(urls);
  console.log(`
Evenwave is running. Ctrl-C stops it.
  Preview  ${previewUrl}
  API      ${urls.apiUrl}
  Mail     ${urls.mailUrl}/messages?to=ADDRESS
  Metro    http://127.0.0.1:${METRO_PORT}
  Demo     ${DEMO_CREDENTIALS.email} / ${DEMO_CREDENTIALS.password}
`);
};

setUpServer();
startProcesses([
  {
    name: 'metro',
    command: `react-native start --no-interactive --host 127.0.0.1 --port ${METRO_PORT}`,
  },
  { name: 'preview', command: 'vite --config dev/vite.config.mts --logLevel warn' },
]).result.then(
  () => process.exit(0),
  () => process.exit(1),
);
announceWhenReady().catch(error => console.error(`The demo account failed to load: ${error}`));
