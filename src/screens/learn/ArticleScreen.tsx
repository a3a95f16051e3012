import { useTranslation } from 'react-i18next';

import { toggleBookmark } from '../../features/articles/articleCache';
import { useArticleDownload, useArticles } from '../../features/articles/useArticles';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import type { AppScreenProps } from '../../shared/navigation/routes';
import { AppText } from '../../shared/ui/AppText';
import { Badge } from '../../shared/ui/Badge';
import { Divider } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { IconButton } from '../../shared/ui/IconButton';
import { ListRow } from '../../shared/ui/ListRow';
import { QueryView } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';
import { ArticleBody } from '../../widgets/learn/ArticleBody';
import { DownloadState } from '../../widgets/learn/DownloadState';

export const ArticleScreen = ({ navigation, route }: AppScreenProps<'Article'>) => {
  const { t } = useTranslation('articles');
  const articlesQuery = useArticles();
  const download = useArticleDownload(route.params.articleId);
  const bookmarking = useDatabaseAction(toggleBookmark);
  const article = articlesQuery.data?.find(({ id }) => id === route.params.articleId);

  if (!article) {
    return (
      <Screen surface="card" title={t('title')}>
        <QueryView query={articlesQuery}>
          {() => <EmptyState icon="book-open" message={t('withdrawn')} />}
        </QueryView>
      </Screen>
    );
  }

  return (
    <Screen
      surface="card"
      title={t(`filters.${article.category}`)}
      action={
        <IconButton
          variant={article.isBookmarked ? 'accent' : 'field'}
          icon={article.isBookmarked ? 'bookmark-check' : 'bookmark'}
          accessibilityLabel={t(article.isBookmarked ? 'removeBookmark' : 'addBookmark')}
          onPress={() => bookmarking.mutate(article)}
        />
      }
    >
      <AppText variant="title" role="heading" maxFontSizeMultiplier={1.5}>
        {article.title}
      </AppText>
      <AppText variant="row" color="textSecondary">
        {article.summary}
      </AppText>
      <Divider />
      {article.body === null ? (
        <DownloadState download={download} offlineMessage={t('offlineArticle')} />
      ) : (
        <>
          <ArticleBody body={article.body} />
          <ListRow
            leading={<Badge tone="accent" icon="globe" />}
            title={t(article.category === 'community_stories' ? 'readStory' : 'readSource')}
            subtitle={article.sourceName}
            onPress={() =>
              navigation.navigate('WebPage', { url: article.url, title: article.sourceName })
            }
          />
          <AppText variant="caption">{t('disclaimer')}</AppText>
        </>
      )}
    </Screen>
  );
};
