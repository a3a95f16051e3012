import i18next from 'i18next';

import { formatDateTime } from '../../src/shared/localization/formatDates';
import type { NotificationPermission } from '../../src/shared/services/Notifier';
import { readClock } from '../../src/shared/services/useNow';
import { PanelSection, type SectionProps, useStoreValue } from './PanelSection';

const PERMISSIONS: NotificationPermission[] = ['granted', 'denied', 'undetermined'];

export const NotificationsSection = ({ services }: SectionProps) => {
  const { clock, notifier } = services;
  const { permission, allowsExactAlarms, scheduled, displayed } = useStoreValue(notifier.state);
  const { timezone, today } = readClock(clock);

  return (
    <PanelSection title="Notifications">
      <div className="row">
        <label>
          Permission
          <select
            value={permission}
            onChange={event => notifier.setPermission(event.target.value as NotificationPermission)}
          >
            {PERMISSIONS.map(value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
        <label>
          <input
            type="checkbox"
            checked={allowsExactAlarms}
            onChange={event => notifier.setExactAlarmsAllowed(event.target.checked)}
          />
          Exact alarms allowed
        </label>
      </div>
      {displayed.length === 0 && <p>No notification is showing.</p>}
      {displayed.map(({ id, actions, content }) => (
        <article key={id} aria-label={content.title}>
          <strong>{content.title}</strong>
          <p>{content.body}</p>
          <div className="row">
            {actions.map(actionId => (
              <button key={actionId} onClick={() => notifier.pressAction(id, actionId)}>
                {i18next.t(`reminders:actions.${actionId}`)}
              </button>
            ))}
            <button onClick={() => notifier.pressAction(id, 'open')}>Open</button>
          </div>
        </article>
      ))}
      <button disabled={scheduled.length === 0} onClick={() => clock.setTime(scheduled[0].at)}>
        Move the clock to the next notification
      </button>
      <details>
        <summary>{scheduled.length} scheduled</summary>
        <ol>
          {scheduled.map(({ id, at, content }) => (
            <li key={id}>
              {formatDateTime(at, timezone, today)}: {content.title}
            </li>
          ))}
        </ol>
      </details>
    </PanelSection>
  );
};
