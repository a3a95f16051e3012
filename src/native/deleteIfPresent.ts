import { exists, unlink } from '@dr.pogodin/react-native-fs';

export const deleteIfPresent = async (path: string): Promise<void> => {
  if (await exists(path)) {
    await unlink(path);
  }
};
