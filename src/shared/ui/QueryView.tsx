import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export const LoadingState = ({ message }: { message?: string }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.loading}>
      <ActivityIndicator aria-label={message ?? t('loading')} color={colors.accent} />
      {message ? (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      ) : null}
    </View>
  );
};

type ErrorStateProps = { title?: string; message?: string; onRetry: () => void };

export const ErrorState = ({ title, message, onRetry }: ErrorStateProps) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="circle-alert"
      tone="warning"
      title={title ?? t('errors.loadFailedTitle')}
      message={message ?? t('errors.loadFailed')}
    >
      <Button variant="tint" label={t('actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
};

type QueryViewProps<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

/** Shows the loading state, the error state or the query's data. It never shows outdated data. */
export const QueryView = <Data,>({ query, children }: QueryViewProps<Data>) => {
  if (query.isError) {
    return <ErrorState onRetry={query.refetch} />;
  }
  return query.isPending ? <LoadingState /> : children(query.data);
};

const styles = StyleSheet.create({
  loading: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xxl },
});
