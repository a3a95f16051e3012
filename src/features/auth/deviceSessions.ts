import { ApiError } from '../../shared/api/ApiError';
import type { components } from '../../shared/api/schema.generated';
import { type ApiServices, sendRequest } from '../../shared/api/sendRequest';
import type { AccountDatabase } from '../../shared/database/accountDatabase';
import { readSetting } from '../../shared/database/settings';
import { DEVICE_LABEL } from '../../shared/database/sharedSettings';
import { logError } from '../../shared/lib/logError';

export type DeviceSession = components['schemas']['Session'];

/** Never rejects: `fetchDeviceSessions` sends a label again if the server missed it. */
export const publishDeviceLabel = async (
  services: ApiServices,
  userId: string,
  deviceLabel: string | null,
): Promise<void> => {
  await sendRequest(services, userId, {
    method: 'PATCH',
    url: '/sessions/current',
    data: { deviceLabel },
  }).catch(error => logError('publishing the device label', error));
};

/** The current session comes first, with the label that is stored on this phone. */
export const fetchDeviceSessions = async (
  services: ApiServices,
  database: AccountDatabase,
): Promise<DeviceSession[]> => {
  const { data } = await sendRequest<components['schemas']['SessionList']>(
    services,
    database.userId,
    { url: '/sessions' },
  );
  const deviceLabel = await database.read(reader => readSetting(reader, DEVICE_LABEL));
  if (data.sessions.some(session => session.isCurrent && session.deviceLabel !== deviceLabel)) {
    await publishDeviceLabel(services, database.userId, deviceLabel);
  }
  return data.sessions
    .map(session => (session.isCurrent ? { ...session, deviceLabel } : session))
    .sort((first, second) => Number(second.isCurrent) - Number(first.isCurrent));
};

/** A session that is already gone counts as revoked. */
export const revokeDeviceSession = async (
  services: ApiServices,
  userId: string,
  sessionId: string,
): Promise<void> => {
  try {
    await sendRequest(services, userId, { method: 'DELETE', url: `/sessions/${sessionId}` });
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'not_found')) {
      throw error;
    }
  }
};
