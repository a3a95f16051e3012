export const ShareReportScreen = () => null;
