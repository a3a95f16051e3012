import { createStandInTarget } from '../../../test/serverTarget';
import { runSimulation } from '../../../test/simulation/runSimulation';

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

// Each simulated restart logs the failed commit.
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test.each(SEEDS)('three devices converge and lose nothing under faults, seed %i', async seed => {
  await expect(runSimulation(createStandInTarget(), seed)).resolves.toBeUndefined();
});
