import { type Control, useController } from 'react-hook-form';

import type { EventFormValues } from '../../features/events/eventForm';
import { SwitchRow } from '../../shared/ui/SwitchRow';

type FormSwitchRowProps = {
  control: Control<EventFormValues>;
  name: 'deviceSwipe' | 'isDuringSleep' | 'hasInjury';
  title: string;
};

/** A null value shows as off, and stays null until the user presses the switch. */
export const FormSwitchRow = ({ control, name, title }: FormSwitchRowProps) => {
  const { field } = useController({ control, name });
  return <SwitchRow title={title} value={field.value ?? false} onChange={field.onChange} />;
};
