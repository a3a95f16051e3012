export type RegionSettings = {
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  uses24HourClock: boolean;
};

export type DeviceInfo = {
  /** The default label of this phone, such as "Pixel 9". */
  getModelName(): string;
  getAppVersion(): string;
  getRegionSettings(): RegionSettings;
  setKeepAwake(isEnabled: boolean): void;
};
