import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Article } from '../../domain/articles';
import { useIsOnline } from '../../shared/services/useIsOnline';
import { SPACING } from '../../shared/theme/metrics';
import { Badge } from '../../shared/ui/Badge';
import { ListCard } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';
import { StatusPill } from '../../shared/ui/StatusPill';
import { WrapRow } from '../../shared/ui/WrapRow';
import { CATEGORY_APPEARANCE } from './categoryAppearance';

export const ArticleCard = ({ article }: { article: Article }) => {
  const { t } = useTranslation('articles');
  const navigation = useNavigation();
  const isUnavailable = !useIsOnline() && article.body === null;

  return (
    <ListCard style={styles.card}>
      <ListRow
        leading={<Badge {...CATEGORY_APPEARANCE[article.category]} />}
        title={article.title}
        subtitle={article.summary}
        onPress={() => navigation.navigate('Article', { articleId: article.id })}
      >
        {(article.isBookmarked || isUnavailable) && (
          <WrapRow style={styles.pills}>
            {article.isBookmarked && (
              <StatusPill tone="accent" icon="bookmark-check" label={t('filters.bookmarked')} />
            )}
            {isUnavailable && (
              <StatusPill tone="neutral" icon="wifi-off" label={t('connectToRead')} />
            )}
          </WrapRow>
        )}
      </ListRow>
    </ListCard>
  );
};

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm },
  pills: { marginTop: SPACING.xs },
});
