import type { Page } from '@playwright/test';

import type { SampleName } from '../../dev/demo/sampleDiaries';

export type ScreenState = {
  /** Kebab case, starting with the screen. It names the image files. */
  name: string;
  /** The diary to start from, on Today. Null starts signed out, on Welcome. */
  sample: SampleName | null;
  /** Brings the app to the state, and waits until it shows. */
  open: (page: Page) => Promise<unknown>;
};
