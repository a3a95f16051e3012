import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { DeviceSnapshot } from '../src/domain/deviceFormats';
import snapshot from './fixtures/deviceBridge/snapshot.json';

export const FIXTURE_SNAPSHOT = snapshot as DeviceSnapshot;

/** Each file gets its own name, so that a fixture can be queued twice. */
export const readQueueFixtures = (fixtureNames: string[]) =>
  fixtureNames.map((fixtureName, index) => ({
    name: `${index}.json`,
    contents: readFileSync(
      path.join(__dirname, 'fixtures/deviceBridge/queue', fixtureName),
      'utf8',
    ),
  }));
