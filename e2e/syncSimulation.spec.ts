import { test } from '@playwright/test';

import { runSimulation } from '../test/simulation/runSimulation';
import { FLASK_TARGET } from './support/flaskTarget';

const SEED_COUNT = Number(process.env.SIMULATION_SEEDS ?? 3);

for (let seed = 1; seed <= SEED_COUNT; seed++) {
  test(`three devices converge and lose nothing under faults, seed ${seed}`, () =>
    runSimulation(FLASK_TARGET, seed));
}
