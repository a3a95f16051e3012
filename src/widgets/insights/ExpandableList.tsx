import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../shared/ui/Button';

type ExpandableListProps = {
  /** Names the list for a screen reader. */
  title: string;
  collapsedCount: number;
  children: ReactElement[];
};

/** Shows the first `collapsedCount` children, with a button for the rest. */
export const ExpandableList = ({ title, collapsedCount, children }: ExpandableListProps) => {
  const { t } = useTranslation('insights');
  const [isExpanded, setIsExpanded] = useState(false);
  const label = isExpanded ? t('showFewer') : t('showAll', { total: children.length });

  return (
    <>
      {isExpanded ? children : children.slice(0, collapsedCount)}
      {children.length > collapsedCount && (
        <Button
          variant="secondary"
          size="small"
          label={label}
          accessibilityLabel={t('listAction', { action: label, title })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
};
