export const ReportPreviewScreen = () => null;
