import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { FailedRecord } from '../../features/sync/failedRecords';
import { useSync } from '../../features/sync/useSync';
import { AppText } from '../../shared/ui/AppText';
import { ListCard } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';
import { Section } from '../../shared/ui/Section';

type FailedRecordListProps = { records: FailedRecord[] };

export const FailedRecordList = ({ records }: FailedRecordListProps) => {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { failedCount } = useSync();
  const isTruncated = failedCount > records.length;

  return (
    <Section
      title={t('failed.title', { count: failedCount })}
      detail={isTruncated ? t('failed.shownCount', { count: records.length }) : undefined}
    >
      <ListCard>
        {records.map(({ key, title, detail, messages, editScreen }) => (
          <ListRow
            key={key}
            title={title}
            subtitle={detail}
            onPress={editScreen && (() => navigation.navigate(...editScreen))}
          >
            {messages.map(message => (
              <AppText key={message} variant="label" color="warning">
                {message}
              </AppText>
            ))}
          </ListRow>
        ))}
      </ListCard>
    </Section>
  );
};
