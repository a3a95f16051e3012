import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { EventKind, LocalDate } from '../../domain/records';
import type { ProfileParamList } from './profileRoutes';

export type TabParamList = {
  Today: undefined;
  Medications: undefined;
  Insights: undefined;
  Learn: undefined;
  Profile: undefined;
};

export type AppParamList = ProfileParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Edits `eventId`, or logs a new event, on `date` when it is given. */
  LogEvent: { eventId?: string; kind?: EventKind; date?: LocalDate } | undefined;
  SeizureTimer: undefined;
  ActionPlan: undefined;
  /** `showsSupply` puts the supply and expiry fields first. */
  MedicationEdit: { medicationId?: string; showsSupply?: boolean } | undefined;
  /** Edits the step or the stop dated `stepDate`, or adds one. */
  DoseStepEdit: { medicationId: string; stepDate?: LocalDate };
  ArchivedMedications: undefined;
  DoseSteps: { medicationId: string };
  DoseHistory: { medicationId: string };
  ScheduledDose: { seriesId: string; localDate: LocalDate };
  /** Logs an as-needed or emergency dose, or edits the log `logId`. */
  UnscheduledDose: { medicationId: string; logId?: string };
  ReminderSettings: undefined;
  CheckIn: { date: LocalDate };
  History: undefined;
  ShareReport: undefined;
  ReportPreview: { uri: string; fileName: string };
  Article: { articleId: string };
  WebPage: { url: string; title: string };
  SyncStatus: undefined;
  Import: undefined;
};

export type AppScreenProps<Route extends keyof AppParamList> = NativeStackScreenProps<
  AppParamList,
  Route
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
