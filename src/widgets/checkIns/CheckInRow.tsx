import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { writeAmount } from '../../domain/amounts';
import type { CheckIn } from '../../domain/records';
import { getTagLabel, joinDetails } from '../../shared/localization/formatValues';
import { Badge } from '../../shared/ui/Badge';
import { MOOD_ICONS, SCALE_VALUES, type ScaleValue } from '../../shared/ui/fields/ScaleField';
import { ListRow } from '../../shared/ui/ListRow';

const findScaleValue = (value: number | null): ScaleValue | undefined =>
  SCALE_VALUES.find(scaleValue => scaleValue === value);

type CheckInRowProps = {
  checkIn: CheckIn;
  title: string;
  /** Shown below the summary. */
  children?: ReactNode;
};

/** A row that summarises the check-in and opens it for editing. */
export const CheckInRow = ({ checkIn, title, children }: CheckInRowProps) => {
  const { t } = useTranslation(['checkIns', 'common']);
  const navigation = useNavigation();
  const mood = findScaleValue(checkIn.mood);
  const sleepQuality = findScaleValue(checkIn.sleepQuality);
  const stress = findScaleValue(checkIn.stress);

  return (
    <ListRow
      leading={<Badge tone="accent" icon={mood ? MOOD_ICONS[mood] : 'notebook-pen'} />}
      title={title}
      subtitle={joinDetails([
        mood && t('summary.mood', { level: t(`common:moods.${mood}`) }),
        checkIn.sleepHours === null
          ? sleepQuality &&
            t('summary.sleepQuality', { level: t(`sleepQualities.${sleepQuality}`) })
          : t('summary.sleepHours', { hours: writeAmount(checkIn.sleepHours) }),
        stress && t(`summary.stress.${stress}`),
        checkIn.tags.map(getTagLabel).join(', '),
      ])}
      onPress={() => navigation.navigate('CheckIn', { date: checkIn.date })}
    >
      {children}
    </ListRow>
  );
};
