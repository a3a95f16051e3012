import { addDays } from '../../src/domain/dates';
import { resolveWallClock } from '../../src/domain/timezones';
import { formatDateTime } from '../../src/shared/localization/formatDates';
import type { HealthAccess } from '../../src/shared/services/HealthStore';
import { readClock } from '../../src/shared/services/useNow';
import { PanelSection, type SectionProps, useStoreValue } from './PanelSection';

const ACCESS_VALUES: HealthAccess[] = ['granted', 'denied', 'unsupported'];

export const HealthSection = ({ services: { clock, healthStore } }: SectionProps) => {
  const { access, supportsSeizures, samples, sleepIntervals } = useStoreValue(healthStore.state);
  const { updateState } = healthStore;

  const recordSleep = (): void => {
    const { timezone, today } = readClock(clock);
    const startTime = resolveWallClock(addDays(today, -1), '23:15', timezone);
    const endTime = resolveWallClock(today, '06:45', timezone);
    updateState({ sleepIntervals: [...sleepIntervals, { startTime, endTime }] });
  };

  return (
    <PanelSection title="Health store">
      <div className="row">
        <label>
          Health permission
          <select
            value={access}
            onChange={event => updateState({ access: event.target.value as HealthAccess })}
          >
            {ACCESS_VALUES.map(value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
        <label>
          <input
            type="checkbox"
            checked={supportsSeizures}
            onChange={event => updateState({ supportsSeizures: event.target.checked })}
          />
          Stores seizures
        </label>
      </div>
      <button onClick={recordSleep}>Record 7.5 hours of sleep for last night</button>
      <p>Seizure samples: {samples.length}</p>
      {samples.map(({ eventId, startedAt, description }) => (
        <p key={eventId}>
          {formatDateTime(startedAt, clock.getTimezone(), readClock(clock).today)}: {description}
        </p>
      ))}
    </PanelSection>
  );
};
