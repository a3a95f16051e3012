export const DataAgeNotice = () => null;
