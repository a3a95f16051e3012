import { useEffect, useRef } from 'react';
import { createPortal } from 'react-dom';

import type { DateTimePickerProps } from '../../src/shared/services/PlatformComponents';

const PickerDialog = ({ mode, value, onConfirm, onCancel }: DateTimePickerProps) => {
  const dialogRef = useRef<HTMLDialogElement>(null);
  useEffect(() => dialogRef.current?.showModal(), []);

  return createPortal(
    <dialog ref={dialogRef} className="picker" aria-label="System picker" onCancel={onCancel}>
      <form action={form => onConfirm(String(form.get('value')))}>
        <input required name="value" aria-label="Picker value" type={mode} defaultValue={value} />
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
        <button type="submit">OK</button>
      </form>
    </dialog>,
    document.body,
  );
};

export const FakeDateTimePicker = (props: DateTimePickerProps) =>
  props.isVisible ? <PickerDialog {...props} /> : null;
