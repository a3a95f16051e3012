import type { ThemePreference } from '../theme/colors';
import type { Setting } from './settings';

// The settings that more than one feature reads. A feature declares the others itself.

/** Names this phone on the entries that it logs. Sign-in sets it to the model name. */
export const DEVICE_LABEL: Setting<string | null> = { key: 'deviceLabel', defaultValue: null };

export const THEME_PREFERENCE: Setting<ThemePreference> = { key: 'theme', defaultValue: 'system' };

export const IS_ONBOARDING_PENDING: Setting<boolean> = {
  key: 'isOnboardingPending',
  defaultValue: false,
};

/**
 * True from a returning user's first sign-in on this phone until the first pull completes.
 * Until then a dose without a log may well be taken, so nothing may call it missed.
 */
export const IS_RESTORING: Setting<boolean> = { key: 'isRestoring', defaultValue: false };

export type ReminderSettings = { hasFollowUp: boolean; hasSound: boolean; showsNames: boolean };

export const REMINDER_SETTINGS: Setting<ReminderSettings> = {
  key: 'reminders',
  defaultValue: { hasFollowUp: true, hasSound: true, showsNames: false },
};
