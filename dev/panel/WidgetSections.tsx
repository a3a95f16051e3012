import { type ReactNode, useEffect, useReducer } from 'react';

import { toTime } from '../../src/domain/dates';
import { formatDateTime, formatTime } from '../../src/shared/localization/formatDates';
import { joinDetails } from '../../src/shared/localization/formatValues';
import type { WatchStatus } from '../../src/shared/services/DeviceBridge';
import { readClock } from '../../src/shared/services/useNow';
import { getOverview } from '../standIns/widgetRules';
import { PanelSection, type SectionProps, useStoreValue } from './PanelSection';

const WATCH_STATUSES: WatchStatus[] = ['ready', 'app_not_installed', 'not_paired', 'unsupported'];

const DISPLAY_STYLE = { display: 'grid', gap: 8 };

type DeviceDisplayProps = SectionProps & {
  device: 'Widget' | 'Watch';
  /** The device's seizure button. */
  children: ReactNode;
};

const DeviceDisplay = ({ services, device, children }: DeviceDisplayProps) => {
  const { clock, deviceBridge } = services;
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => clock.onTick(rerender), [clock]);
  useStoreValue(deviceBridge.state);

  const snapshot = deviceBridge.getMergedSnapshot();
  if (!snapshot) {
    return <p>Sign in to Evenwave.</p>;
  }
  const reading = readClock(clock);
  const { nextDose, ...overview } = getOverview(snapshot, reading);
  const doseText = nextDose
    ? joinDetails([
        formatDateTime(toTime(nextDose.scheduledAt), reading.timezone, reading.today),
        (device === 'Watch' || snapshot.showsMedicationNames) && nextDose.medicationName,
        nextDose.amountLabel,
        overview.simultaneousDoseCount > 0 && `${overview.simultaneousDoseCount} more`,
      ])
    : 'none';

  return (
    <div role="group" aria-label={device} style={DISPLAY_STYLE}>
      <p>Next dose: {overview.isExpired ? 'open Evenwave to refresh' : doseText}</p>
      <p>Seizures today: {overview.seizureCount}</p>
      <div className="row">
        {children}
        <button
          disabled={!overview.canMarkDose}
          onClick={() => nextDose && deviceBridge.markDoseTaken(nextDose.key)}
        >
          Mark dose taken
        </button>
      </div>
    </div>
  );
};

export const WidgetSection = ({ services }: SectionProps) => (
  <PanelSection title="Lock-screen widget">
    <DeviceDisplay services={services} device="Widget">
      <button onClick={services.deviceBridge.logWidgetSeizure}>Log seizure now</button>
    </DeviceDisplay>
  </PanelSection>
);

export const WatchSection = ({ services }: SectionProps) => {
  const { clock, deviceBridge } = services;
  const { watchStatus, runningSeizure } = useStoreValue(deviceBridge.state);

  const changeStatus = (status: WatchStatus): void => {
    deviceBridge.updateState({ watchStatus: status });
    // The tick stands for the app resuming when the user returns from pairing.
    clock.tick();
  };

  return (
    <PanelSection title="Watch">
      <label>
        Pairing
        <select
          value={watchStatus}
          onChange={event => changeStatus(event.target.value as WatchStatus)}
        >
          {WATCH_STATUSES.map(status => (
            <option key={status}>{status}</option>
          ))}
        </select>
      </label>
      {watchStatus === 'ready' && (
        <DeviceDisplay services={services} device="Watch">
          {runningSeizure ? (
            <button onClick={deviceBridge.stopWatchTimer}>Seizure stopped</button>
          ) : (
            <button onClick={deviceBridge.startWatchTimer}>Seizure started</button>
          )}
        </DeviceDisplay>
      )}
      {runningSeizure && (
        <p>
          Timing since {formatTime(toTime(runningSeizure.record.startedAt), clock.getTimezone())}.
        </p>
      )}
    </PanelSection>
  );
};
