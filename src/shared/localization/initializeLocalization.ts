import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { RegionSettings } from '../services/DeviceInfo';
import { setRegionSettings } from './formatDates';
import { ENGLISH_RESOURCES } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH_RESOURCES;
  }
}

/** The entry point calls this before anything renders or schedules a notification. */
export const initializeLocalization = (regionSettings: RegionSettings): void => {
  setRegionSettings(regionSettings);
  i18next.use(initReactI18next).init({
    resources: { en: ENGLISH_RESOURCES },
    lng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // The text is drawn as text and never parsed as HTML.
    interpolation: { escapeValue: false },
  });
};
