import { useTranslation } from 'react-i18next';

import { AppText } from '../../shared/ui/AppText';
import { ListCard } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';
import { Notice } from '../../shared/ui/Notice';
import { Section } from '../../shared/ui/Section';

type CountListProps = {
  detail?: string;
  counts: [label: string, count: number][];
  isEmpty: boolean;
};

/** What an import would add. A count of 0 is left out. */
export const CountList = ({ detail, counts, isEmpty }: CountListProps) => {
  const { t } = useTranslation('importing');
  const shownCounts = counts.filter(([, count]) => count > 0);
  return (
    <Section title={t('preview.title')} detail={detail}>
      {isEmpty && <Notice tone="accent" icon="info" message={t('preview.nothingNew')} />}
      {shownCounts.length > 0 && (
        <ListCard>
          {shownCounts.map(([label, count]) => (
            <ListRow
              key={label}
              title={label}
              trailing={<AppText variant="header">{count}</AppText>}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
};
