import isEqual from 'fast-deep-equal';

/** Saving only these fields keeps what another phone changed while the form was open. */
export const pickChangedFields = <Fields extends object>(
  initialFields: Fields,
  editedFields: Fields,
): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(editedFields).filter(
      ([name, value]) => !isEqual(value, initialFields[name as keyof Fields]),
    ),
  ) as Partial<Fields>;
