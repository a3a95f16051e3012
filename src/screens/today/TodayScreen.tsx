import { useScrollToTop } from '@react-navigation/native';
import { type ComponentRef, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTodayOnReminderOpened } from '../../features/reminders/reminderOpenings';
import { useNow } from '../../shared/services/useNow';
import { SPACING } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { LightStatusBar } from '../../shared/ui/LightStatusBar';
import { SyncNotices } from '../../widgets/sync/SyncNotices';
import { CheckInCard } from '../../widgets/today/CheckInCard';
import { DeviceEventPrompt } from '../../widgets/today/DeviceEventPrompt';
import { DoseChangeNotices } from '../../widgets/today/DoseChangeNotices';
import { PlanNotices } from '../../widgets/today/PlanNotices';
import { RecentEvents } from '../../widgets/today/RecentEvents';
import { ReminderNotices } from '../../widgets/today/ReminderNotices';
import { TodayDoses } from '../../widgets/today/TodayDoses';
import { TodayHeader } from '../../widgets/today/TodayHeader';
import { TravelPrompt } from '../../widgets/today/TravelPrompt';

export const TodayScreen = () => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const { today, timezone } = useNow();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollRef);
  useTodayOnReminderOpened();
  // The notices of a new date or zone appear at the top.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [today, timezone]);

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {!isScrolled && <LightStatusBar />}
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={styles.content}
        scrollEventThrottle={64}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > SPACING.md)}
      >
        <TodayHeader />
        <ReminderNotices />
        <TravelPrompt />
        <SyncNotices />
        <DeviceEventPrompt />
        <DoseChangeNotices />
        <TodayDoses />
        <PlanNotices />
        <CheckInCard />
        <RecentEvents />
      </ScrollView>
      {isScrolled && (
        <View
          style={[styles.statusBar, { height: insets.top, backgroundColor: colors.background }]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: SPACING.md, paddingBottom: SPACING.xl },
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0 },
});
