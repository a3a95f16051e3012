import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useArticleListRefresh, useArticles } from '../../features/articles/useArticles';
import { QueryView } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';
import { ArticleList } from '../../widgets/learn/ArticleList';
import { DownloadState } from '../../widgets/learn/DownloadState';

export const LearnScreen = () => {
  const { t } = useTranslation('articles');
  const articlesQuery = useArticles();
  const refresh = useArticleListRefresh(useIsFocused());

  return (
    <Screen kind="tab" title={t('title')} isScrollable={false}>
      <QueryView query={articlesQuery}>
        {articles =>
          articles.length > 0 ? (
            <ArticleList articles={articles} />
          ) : (
            <DownloadState download={refresh} offlineMessage={t('offlineList')} />
          )
        }
      </QueryView>
    </Screen>
  );
};
