import { createRequiredContext } from '../lib/createRequiredContext';
import type { PlatformComponents } from './PlatformComponents';
import type { Services } from './Services';

export const [ServicesProvider, useServices] = createRequiredContext<Services>('services');

export const [PlatformComponentsProvider, usePlatformComponents] =
  createRequiredContext<PlatformComponents>('platformComponents');
