import type { LocalDate } from '../../domain/records';

type SleepSuggestionProps = { date: LocalDate; onAccept: (hours: number) => void };

export const SleepSuggestion = (_props: SleepSuggestionProps) => null;
