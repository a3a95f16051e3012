import type { ArticleCategory } from '../../domain/articles';
import type { Tone } from '../../shared/theme/colors';
import type { IconName } from '../../shared/ui/icons';

export const CATEGORY_APPEARANCE: Record<ArticleCategory, { tone: Tone; icon: IconName }> = {
  basics: { tone: 'seizure', icon: 'book-open' },
  lifestyle: { tone: 'warning', icon: 'sun' },
  wellness: { tone: 'success', icon: 'leaf' },
  treatments: { tone: 'accent', icon: 'stethoscope' },
  community_stories: { tone: 'seizure', icon: 'users' },
};
