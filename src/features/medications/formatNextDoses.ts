import i18next from 'i18next';

import { groupBy } from '../../domain/collections';
import type { Dose } from '../../domain/doses';
import type { NextDoses } from '../../domain/planEdits/nextDoses';
import { formatDateTime } from '../../shared/localization/formatDates';
import { formatList, joinDetails } from '../../shared/localization/formatValues';
import type { ClockReading } from '../../shared/services/useNow';
import { formatGap } from './formatSchedule';

export type NextDosesText = { names: string; doses: string; omissions: string };

const t = i18next.getFixedT(null, 'medications');

/** One text for each group of medications whose next doses read the same. */
export const formatNextDoses = (
  items: NextDoses[],
  { timezone, today }: ClockReading,
): NextDosesText[] => {
  const formatDoseTime = (dose: Dose): string =>
    formatDateTime(dose.scheduledTime, timezone, today);
  const texts = items.map(({ medication, doses, omittedDoses }) => ({
    name: medication.name,
    doses: doses
      .map(({ dose, gapMs }, index) => {
        const position = index === 0 ? 'next' : 'following';
        return joinDetails([
          t(`travel.${position}.time`, { time: formatDoseTime(dose) }),
          gapMs !== null && t(`travel.${position}.gap`, { gap: formatGap(gapMs) }),
        ]);
      })
      .join('\n'),
    omissions: omittedDoses
      .map(dose => t('travel.omitted', { time: formatDoseTime(dose) }))
      .join('\n'),
  }));
  return [...groupBy(texts, text => text.doses + text.omissions).values()].map(group => ({
    names: formatList(group.map(text => text.name)),
    doses: group[0].doses,
    omissions: group[0].omissions,
  }));
};
