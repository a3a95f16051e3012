import moment from 'moment-timezone';
import { useEffect, useReducer } from 'react';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { getLocalDate, getTimeOfDay, resolveWallClock } from '../../src/domain/timezones';
import { PanelSection, type SectionProps } from './PanelSection';

const STEPS = { '+1 min': MINUTE_MS, '+15 min': 15 * MINUTE_MS, '+1 h': HOUR_MS, '+1 day': DAY_MS };

export const ClockSection = ({ services: { clock } }: SectionProps) => {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => clock.onTick(rerender), [clock]);
  const now = clock.getTime();
  const timezone = clock.getTimezone();

  return (
    <PanelSection title="Clock">
      <div className="row">
        <input
          type="datetime-local"
          aria-label="Phone time"
          value={`${getLocalDate(now, timezone)}T${getTimeOfDay(now, timezone)}`}
          onChange={({ target: { value } }) =>
            value && clock.setTime(resolveWallClock(value.slice(0, 10), value.slice(11), timezone))
          }
        />
        <select
          aria-label="Phone time zone"
          value={timezone}
          onChange={event => clock.setTimezone(event.target.value)}
        >
          {moment.tz.names().map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </div>
      <div className="row">
        {Object.entries(STEPS).map(([label, durationMs]) => (
          <button key={label} onClick={() => clock.advanceTime(durationMs)}>
            {label}
          </button>
        ))}
        <button onClick={clock.reset}>Reset</button>
      </div>
    </PanelSection>
  );
};
