import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  type Article,
  ARTICLE_CATEGORIES,
  type ArticleFilter,
  filterArticles,
} from '../../domain/articles';
import { SPACING } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { TextField } from '../../shared/ui/fields/TextField';
import { FilterChips } from '../../shared/ui/FilterChips';
import { Inset } from '../../shared/ui/Screen';
import { ArticleCard } from './ArticleCard';
import { BasicsBanner } from './BasicsBanner';

const FILTERS: ArticleFilter[] = ['all', 'bookmarked', ...ARTICLE_CATEGORIES];

export const ArticleList = ({ articles }: { articles: Article[] }) => {
  const { t } = useTranslation('articles');
  const [filter, setFilter] = useState<ArticleFilter>('all');
  const [searchText, setSearchText] = useState('');
  const hasNoBookmarks = filter === 'bookmarked' && searchText === '';

  const showAllArticles = (): void => {
    setFilter('all');
    setSearchText('');
  };

  return (
    <FlashList
      data={filterArticles(articles, filter, searchText)}
      keyExtractor={article => article.id}
      renderItem={({ item }) => <ArticleCard article={item} />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          <Inset>
            <TextField
              isLabelHidden
              surface="page"
              icon="search"
              label={t('search')}
              placeholder={t('search')}
              returnKeyType="search"
              clearButtonMode="while-editing"
              value={searchText}
              onChangeText={setSearchText}
            />
          </Inset>
          <FilterChips
            accessibilityLabel={t('filterLabel')}
            options={FILTERS.map(value => ({ value, label: t(`filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
          {filter === 'all' && searchText === '' && (
            <BasicsBanner onPress={() => setFilter('basics')} />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon={hasNoBookmarks ? 'bookmark' : 'search'}
          message={t(hasNoBookmarks ? 'noBookmarks' : 'noMatches')}
        >
          <Button variant="tint" label={t('showAll')} onPress={showAllArticles} />
        </EmptyState>
      }
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
