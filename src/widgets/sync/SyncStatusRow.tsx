export const SyncStatusRow = () => null;
