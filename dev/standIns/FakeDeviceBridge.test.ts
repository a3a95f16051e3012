import { readClock } from '../../src/shared/services/useNow';
import { FIXTURE_SNAPSHOT, readQueueFixtures } from '../../test/deviceFixtures';
import displayCases from '../../test/fixtures/deviceBridge/displayCases.json';
import { createStandIns } from './createStandIns';
import { getOverview } from './widgetRules';

test.each(displayCases)('$name', ({ timezone, queueFiles, taps, now, expected }) => {
  const { clock, deviceBridge } = createStandIns({
    getSystemTime: () => 0,
    getSystemTimezone: () => timezone,
  });
  deviceBridge.updateState({
    snapshot: FIXTURE_SNAPSHOT,
    queueFiles: readQueueFixtures(queueFiles),
  });

  for (const { at, doseKey } of taps) {
    clock.setTime(Date.parse(at));
    if (doseKey) {
      deviceBridge.markDoseTaken(doseKey);
    } else {
      deviceBridge.logWidgetSeizure();
    }
  }
  clock.setTime(Date.parse(now));

  const snapshot = deviceBridge.getMergedSnapshot()!;
  const { nextDose, ...overview } = getOverview(snapshot, readClock(clock));
  expect({
    ...overview,
    nextDoseKey: nextDose?.key ?? null,
    writtenFileCount: deviceBridge.state.getValue().queueFiles.length - queueFiles.length,
    obsoleteReminderIds: snapshot.obsoleteReminderIds,
  }).toEqual(expected);
});
