import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { ScreenState } from './ScreenState';

const STATES_DIRECTORY = path.join(__dirname, 'states');

/** The `STATES` export of every file in `states/`. */
export const listStates = (): ScreenState[] =>
  readdirSync(STATES_DIRECTORY).flatMap(
    fileName => require(path.join(STATES_DIRECTORY, fileName)).STATES,
  );
