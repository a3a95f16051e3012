import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RowProblem } from '../../features/importing/csv/convertRows';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Notice } from '../../shared/ui/Notice';

const PAGE_SIZE = 20;

export const RowProblems = ({ problems }: { problems: RowProblem[] }) => {
  const { t } = useTranslation('importing');
  const [shownCount, setShownCount] = useState(PAGE_SIZE);

  return problems.length === 0 ? null : (
    <Notice
      tone="warning"
      icon="triangle-alert"
      title={t('preview.problems', { count: problems.length })}
      message={t('preview.problemsMessage')}
    >
      {problems.slice(0, shownCount).map(problem => (
        <AppText key={problem.lineNumber} variant="control">
          {t('preview.line', problem)}
        </AppText>
      ))}
      {shownCount < problems.length && (
        <Button
          size="small"
          variant="plain"
          label={t('preview.moreProblems')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Notice>
  );
};
