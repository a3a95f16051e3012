import { TabActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { createStore } from '../../shared/lib/createStore';

/** Carries a tap on a reminder from the action handler, which has no React tree, to the screens. */
const openingCount = createStore(0);

export const reportReminderOpened = (): void => openingCount.setValue(openingCount.getValue() + 1);

/** Selects the Today tab when the user taps a reminder. A form or the timer stays in front. */
export const useTodayOnReminderOpened = (): void => {
  const navigation = useNavigation();
  useEffect(
    () => openingCount.subscribe(() => navigation.dispatch(TabActions.jumpTo('Today'))),
    [navigation],
  );
};
