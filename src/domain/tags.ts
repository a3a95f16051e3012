// Records store these values as they are. `getTagLabel` gives the text that the user sees.

export const DEFAULT_TRIGGERS = [
  'poor sleep',
  'stress',
  'missed dose',
  'illness or fever',
  'tiredness',
  'period',
  'missed meal',
  'alcohol',
  'flashing lights',
  'dehydration',
  'caffeine',
] as const;

export const DEFAULT_SIDE_EFFECTS = [
  'tiredness',
  'sleepiness',
  'dizziness',
  'headache',
  'nausea',
  'memory problems',
  'poor concentration',
  'unsteadiness',
  'double vision',
  'shaky hands',
  'irritability',
  'low mood',
  'appetite change',
  'rash',
  'thoughts of self-harm',
] as const;

export type DefaultTag = (typeof DEFAULT_TRIGGERS | typeof DEFAULT_SIDE_EFFECTS)[number];

const DEFAULT_TAGS: readonly DefaultTag[] = [...DEFAULT_TRIGGERS, ...DEFAULT_SIDE_EFFECTS];
const URGENT_SIDE_EFFECTS: readonly string[] = ['rash', 'thoughts of self-harm'];

/** Two tags are the same when their keys are equal. */
export const getTagKey = (tag: string): string => tag.trim().toLowerCase();

export const findDefaultTag = (tag: string): DefaultTag | undefined =>
  DEFAULT_TAGS.find(defaultTag => defaultTag === getTagKey(tag));

/** Keeps the first spelling of each tag. */
export const deduplicateTags = (tags: readonly string[]): string[] => {
  const keys = tags.map(getTagKey);
  return tags.filter((_, index) => keys.indexOf(keys[index]) === index);
};

export const hasUrgentSideEffect = (sideEffects: readonly string[]): boolean =>
  sideEffects.some(tag => URGENT_SIDE_EFFECTS.includes(getTagKey(tag)));
