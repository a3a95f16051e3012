import type { DateRange } from '../../domain/records';

export const REPORT_SECTIONS = [
  'seizures',
  'medications',
  'emergency',
  'sideEffects',
  'triggers',
  'timeline',
  'notes',
] as const;

export type ReportSection = (typeof REPORT_SECTIONS)[number];
export type ReportSections = Record<ReportSection, boolean>;
export type ReportOptions = { range: DateRange; sections: ReportSections };

/** Notes are free text that can hold anything, so the user opts in to them. */
export const DEFAULT_SECTIONS: ReportSections = {
  seizures: true,
  medications: true,
  emergency: true,
  sideEffects: true,
  triggers: true,
  timeline: true,
  notes: false,
};

/** The trigger figures count seizure days, and notes are printed in the timeline. */
const PARENT_SECTIONS: Partial<Record<ReportSection, ReportSection>> = {
  triggers: 'seizures',
  notes: 'timeline',
};

/** The section that `section` requires and that is not selected. */
export const findMissingParent = (
  sections: ReportSections,
  section: ReportSection,
): ReportSection | null => {
  const parentSection = PARENT_SECTIONS[section];
  return parentSection && !sections[parentSection] ? parentSection : null;
};

/** The selected sections whose parent section is selected too. */
export const getIncludedSections = (sections: ReportSections): ReadonlySet<ReportSection> =>
  new Set(
    REPORT_SECTIONS.filter(section => sections[section] && !findMissingParent(sections, section)),
  );
