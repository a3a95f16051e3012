import { useTranslation } from 'react-i18next';

import { DEFAULT_SIDE_EFFECTS, hasUrgentSideEffect } from '../../../domain/tags';
import { Notice } from '../Notice';
import { TagField } from './TagField';

type SideEffectsFieldProps = {
  label: string;
  value: string[];
  onChange: (sideEffects: string[]) => void;
  isInitiallyExpanded?: boolean;
};

export const SideEffectsField = (props: SideEffectsFieldProps) => {
  const { t } = useTranslation();
  return (
    <>
      <TagField {...props} suggestions={DEFAULT_SIDE_EFFECTS} />
      {hasUrgentSideEffect(props.value) && (
        <Notice
          isAlert
          tone="error"
          icon="triangle-alert"
          title={t('urgentSideEffect.title')}
          message={t('urgentSideEffect.message')}
        />
      )}
    </>
  );
};
