export const LogEventScreen = () => null;
