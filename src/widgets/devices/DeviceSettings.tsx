export const DeviceSettings = () => null;
