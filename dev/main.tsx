import '@fontsource-variable/inter/index.css';
import './preview.css';
import './browser/patchReactNativeWeb';

import { createRoot } from 'react-dom/client';

import { App } from '../App';
import { createPreviewServices, type PreviewServices } from './browser/createPreviewServices';
import { applyTextScale } from './browser/textScale';
import { FakeDateTimePicker } from './components/FakeDateTimePicker';
import { FakePdfPreview } from './components/FakePdfPreview';
import { FakeWebPage } from './components/FakeWebPage';
import { SAMPLE_DIARIES, type SampleName } from './demo/sampleDiaries';
import { storeDiary } from './demo/storeDiary';
import { Panel } from './panel/Panel';
import { initializeLocalization } from '../src/shared/localization/initializeLocalization';
import type { PlatformComponents } from '../src/shared/services/PlatformComponents';

declare global {
  interface Window {
    /** The stand-ins, for the end-to-end tests and the browser's console. */
    preview: PreviewServices;
  }
}

const COMPONENTS: PlatformComponents = {
  DateTimePicker: FakeDateTimePicker,
  PdfPreview: FakePdfPreview,
  WebPage: FakeWebPage,
};

const parameters = new URLSearchParams(location.search);
const sampleName = parameters.get('sample') as SampleName | null;
const startTime = parameters.get('now');

const services = await createPreviewServices(sampleName === null);
initializeLocalization(services.deviceInfo.getRegionSettings());

if (parameters.has('textScale')) {
  applyTextScale(Number(parameters.get('textScale')));
}
if (startTime) {
  services.clock.setTime(Date.parse(startTime));
}
if (sampleName) {
  const diary = SAMPLE_DIARIES[sampleName]({
    userId: '6f1c2a54-3b7e-4d19-9a55-0c8e7d21b4f3',
    email: 'sam@example.com',
    now: services.clock.getTime(),
    timezone: services.clock.getTimezone(),
  });
  await storeDiary(services, diary);
}

window.preview = services;
createRoot(document.querySelector('#phone') as Element).render(
  <App services={services} components={COMPONENTS} />,
);
createRoot(document.querySelector('#panel') as Element).render(<Panel services={services} />);
