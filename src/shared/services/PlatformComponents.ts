import type { ComponentType } from 'react';

export type DateTimePickerProps = {
  isVisible: boolean;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
};

export type WebPageProps = { url: string; onLoad: () => void; onError: () => void };

export type PdfPreviewProps = { uri: string; onError: () => void };

/** The components that only a phone can draw. */
export type PlatformComponents = {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  WebPage: ComponentType<WebPageProps>;
  PdfPreview: ComponentType<PdfPreviewProps>;
};
