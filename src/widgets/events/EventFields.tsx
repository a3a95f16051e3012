import { memo } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type DiaryEvent, type Draft, EVENT_KINDS } from '../../domain/records';
import { DEFAULT_TRIGGERS } from '../../domain/tags';
import { type EventFormValues, hasTreatmentFields } from '../../features/events/eventForm';
import { useEventSuggestions } from '../../features/events/eventQueries';
import { Card } from '../../shared/ui/Card';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { SideEffectsField } from '../../shared/ui/fields/SideEffectsField';
import { TagField } from '../../shared/ui/fields/TagField';
import { Notice } from '../../shared/ui/Notice';
import { Inset } from '../../shared/ui/Screen';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { EventTimeFields } from './EventTimeFields';
import { SeizureDetailsCard } from './SeizureDetailsCard';
import { SeizureTypeField } from './SeizureTypeField';
import { TreatmentCard } from './TreatmentCard';

type EventFieldsProps = { control: Control<EventFormValues>; event: Draft<DiaryEvent> };

/** The fields of the chosen kind. `event` is the record as it was when the form opened. */
export const EventFields = memo(({ control, event }: EventFieldsProps) => {
  const { t } = useTranslation(['events', 'common']);
  const suggestions = useEventSuggestions().data;
  const kindField = useController({ control, name: 'kind' }).field;
  const triggersField = useController({ control, name: 'triggers' }).field;
  const sideEffectsField = useController({ control, name: 'sideEffects' }).field;
  const kind = kindField.value;

  return (
    <>
      <Inset>
        <SegmentedControl
          accessibilityLabel={t('form.kind')}
          options={EVENT_KINDS.map(value => ({ value, label: t(`common:eventKinds.${value}`) }))}
          value={kind}
          onChange={kindField.onChange}
        />
      </Inset>
      {event.emergencyMedId !== null && !hasTreatmentFields(kind) && (
        <Notice isAlert tone="warning" icon="syringe" message={t('emergency.removedByKind')} />
      )}
      <Card>
        <EventTimeFields control={control} timezone={event.timezone} />
        {kind === 'seizure' && (
          <SeizureTypeField control={control} recentTypes={suggestions?.seizureTypes ?? []} />
        )}
      </Card>
      {hasTreatmentFields(kind) && <TreatmentCard control={control} event={event} />}
      <Card>
        {kind === 'side_effect' ? (
          <SideEffectsField
            isInitiallyExpanded
            label={t('form.sideEffects')}
            value={sideEffectsField.value}
            onChange={sideEffectsField.onChange}
          />
        ) : (
          <TagField
            label={t('form.triggers')}
            suggestions={suggestions?.triggers ?? DEFAULT_TRIGGERS}
            value={triggersField.value}
            onChange={triggersField.onChange}
          />
        )}
        <FormTextField
          multiline
          control={control}
          name="notes"
          label={t('form.notes')}
          placeholder={t('form.notesPlaceholder')}
        />
      </Card>
      {kind === 'seizure' && <SeizureDetailsCard control={control} event={event} />}
    </>
  );
});
