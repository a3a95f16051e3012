import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isAllowedPage } from '../../features/articles/webPages';
import type { AppScreenProps } from '../../shared/navigation/routes';
import { usePlatformComponents, useServices } from '../../shared/services/servicesContext';
import { useIsOnline } from '../../shared/services/useIsOnline';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ErrorState, LoadingState } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';

const PageContent = ({ url }: { url: string }) => {
  const { t } = useTranslation('articles');
  const { httpClient } = useServices();
  const { WebPage } = usePlatformComponents();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (!isAllowedPage(url, httpClient.defaults.baseURL)) {
    return <EmptyState icon="lock" tone="warning" message={t('pageBlocked')} />;
  }
  if (!isOnline && status !== 'loaded') {
    return <EmptyState icon="wifi-off" title={t('connectToRead')} message={t('offlinePage')} />;
  }
  if (status === 'failed') {
    return <ErrorState message={t('pageFailed')} onRetry={() => setStatus('loading')} />;
  }
  return (
    <View style={[styles.page, { paddingBottom: insets.bottom }]}>
      {status === 'loading' && <LoadingState />}
      <WebPage url={url} onLoad={() => setStatus('loaded')} onError={() => setStatus('failed')} />
    </View>
  );
};

export const WebPageScreen = ({ route }: AppScreenProps<'WebPage'>) => (
  <Screen surface="card" title={route.params.title} isScrollable={false}>
    <PageContent url={route.params.url} />
  </Screen>
);

const styles = StyleSheet.create({
  page: { flex: 1 },
});
