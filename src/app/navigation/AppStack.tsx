import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useSignedInLinkNotice } from '../../features/auth/useSignedInLinkNotice';
import { ReminderSettingsScreen } from '../../screens/doses/ReminderSettingsScreen';
import { ScheduledDoseScreen } from '../../screens/doses/ScheduledDoseScreen';
import { UnscheduledDoseScreen } from '../../screens/doses/UnscheduledDoseScreen';
import { ActionPlanScreen } from '../../screens/events/ActionPlanScreen';
import { LogEventScreen } from '../../screens/events/LogEventScreen';
import { SeizureTimerScreen } from '../../screens/events/SeizureTimerScreen';
import { CheckInScreen } from '../../screens/history/CheckInScreen';
import { HistoryScreen } from '../../screens/history/HistoryScreen';
import { ImportScreen } from '../../screens/importing/ImportScreen';
import { ArticleScreen } from '../../screens/learn/ArticleScreen';
import { WebPageScreen } from '../../screens/learn/WebPageScreen';
import { ArchivedMedicationsScreen } from '../../screens/medications/ArchivedMedicationsScreen';
import { DoseHistoryScreen } from '../../screens/medications/DoseHistoryScreen';
import { DoseStepEditScreen } from '../../screens/medications/DoseStepEditScreen';
import { DoseStepsScreen } from '../../screens/medications/DoseStepsScreen';
import { MedicationEditScreen } from '../../screens/medications/MedicationEditScreen';
import { AboutScreen } from '../../screens/profile/AboutScreen';
import { ChangeEmailScreen } from '../../screens/profile/ChangeEmailScreen';
import { ChangePasswordScreen } from '../../screens/profile/ChangePasswordScreen';
import { ConfirmEmailScreen } from '../../screens/profile/ConfirmEmailScreen';
import { ConfirmPasswordScreen } from '../../screens/profile/ConfirmPasswordScreen';
import { DeleteAccountScreen } from '../../screens/profile/DeleteAccountScreen';
import { ExportScreen } from '../../screens/profile/ExportScreen';
import { FeedbackScreen } from '../../screens/profile/FeedbackScreen';
import { PersonalDetailsScreen } from '../../screens/profile/PersonalDetailsScreen';
import { SignedInDevicesScreen } from '../../screens/profile/SignedInDevicesScreen';
import { ReportPreviewScreen } from '../../screens/report/ReportPreviewScreen';
import { ShareReportScreen } from '../../screens/report/ShareReportScreen';
import { SyncStatusScreen } from '../../screens/sync/SyncStatusScreen';
import type { AppParamList } from '../../shared/navigation/routes';
import { SheetBackground } from '../../shared/ui/SheetBackground';
import { TopToastLayout } from '../../shared/ui/ToastProvider';
import { Tabs } from './Tabs';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<AppParamList>();

type LayoutProps = { children: ReactNode };

const renderStackLayout = ({ children }: LayoutProps) => (
  <SheetBackground>{children}</SheetBackground>
);
const renderTimerLayout = ({ children }: LayoutProps) => (
  <TopToastLayout>{children}</TopToastLayout>
);

export const AppStack = () => {
  const options = useStackOptions();
  useSignedInLinkNotice();
  return (
    <Stack.Navigator screenOptions={options.pushed} layout={renderStackLayout}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="ActionPlan" component={ActionPlanScreen} />
      <Stack.Screen name="MedicationEdit" component={MedicationEditScreen} />
      <Stack.Screen name="ArchivedMedications" component={ArchivedMedicationsScreen} />
      <Stack.Screen name="DoseSteps" component={DoseStepsScreen} />
      <Stack.Screen name="DoseStepEdit" component={DoseStepEditScreen} />
      <Stack.Screen name="DoseHistory" component={DoseHistoryScreen} />
      <Stack.Screen name="ScheduledDose" component={ScheduledDoseScreen} />
      <Stack.Screen name="ReminderSettings" component={ReminderSettingsScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="ShareReport" component={ShareReportScreen} />
      <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="WebPage" component={WebPageScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="PersonalDetails" component={PersonalDetailsScreen} />
      <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
      <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="ConfirmPassword" component={ConfirmPasswordScreen} />
      <Stack.Screen name="SignedInDevices" component={SignedInDevicesScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Group screenOptions={options.modal}>
        <Stack.Screen name="LogEvent" component={LogEventScreen} />
        <Stack.Screen
          name="SeizureTimer"
          component={SeizureTimerScreen}
          layout={renderTimerLayout}
        />
        <Stack.Screen name="CheckIn" component={CheckInScreen} />
        <Stack.Screen name="UnscheduledDose" component={UnscheduledDoseScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
};
