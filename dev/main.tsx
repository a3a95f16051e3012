import '@fontsource-variable/inter/index.css';
import './preview.css';
import './browser/patchReactNativeWeb';

import { createRoot } from 'react-dom/client';

import { App } from '../App';
import { initializeLocalization } from '../src/shared/localization/initializeLocalization';
import type { PlatformComponents } from '../src/shared/services/PlatformComponents';
import { createPreviewServices, type PreviewServices } from './browser/createPreviewServices';
import { applyTextScale } from './browser/textScale';
import { FakeDateTimePicker } from './components/FakeDateTimePicker';
import { FakePdfPreview } from './components/FakePdfPreview';
import { FakeWebPage } from './components/FakeWebPage';
import type { SampleName } from './demo/sampleDiaries';
import { Panel } from './panel/Panel';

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
const startTime = parameters.get('now');

const services = await createPreviewServices({
  sampleName: parameters.get('sample') as SampleName | null,
  startTime: startTime === null ? null : Date.parse(startTime),
});
initializeLocalization(services.deviceInfo.getRegionSettings());
if (parameters.has('textScale')) {
  applyTextScale(Number(parameters.get('textScale')));
}

window.preview = services;
createRoot(document.querySelector('#phone') as Element).render(
  <App services={services} components={COMPONENTS} />,
);
createRoot(document.querySelector('#panel') as Element).render(<Panel services={services} />);
