export const DeviceEventPrompt = () => null;
