import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { EMERGENCY_NUMBER, toPhoneUrl } from '../../features/seizureTimer/actionPlan';
import { useProfile, useSetting } from '../../shared/database/databaseHooks';
import { logError } from '../../shared/lib/logError';
import { useServices } from '../../shared/services/servicesContext';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { FieldError } from '../../shared/ui/fields/Field';
import { Notice } from '../../shared/ui/Notice';

/** Calls emergency services or the emergency contact. */
export const CallOptions = () => {
  const { t } = useTranslation('timer');
  const { links } = useServices();
  const profile = useProfile().data;
  const emergencyNumber = useSetting(EMERGENCY_NUMBER) ?? '';
  const [hasFailed, setHasFailed] = useState(false);
  const contactPhone = profile?.emergencyContactPhone;
  // A `tel:` URL without a number opens Android's keypad. iOS has no URL for its keypad.
  const canDialServices = emergencyNumber !== '' || Platform.OS !== 'ios';

  const dialNumber = (phone: string): void => {
    setHasFailed(false);
    links.openUrl(toPhoneUrl(phone)).catch(error => {
      logError('opening a tel: URL', error);
      setHasFailed(true);
    });
  };

  return (
    <>
      {canDialServices ? (
        <Button
          variant="danger"
          size="large"
          icon="phone"
          label={
            emergencyNumber ? t('call.services', { phone: emergencyNumber }) : t('call.openKeypad')
          }
          onPress={() => dialNumber(emergencyNumber)}
        />
      ) : (
        <Notice tone="error" icon="phone" title={t('call.sosTitle')} message={t('call.sos')} />
      )}
      {contactPhone ? (
        <Button
          variant="tint"
          size="large"
          icon="user"
          label={t('call.contact', {
            name: profile.emergencyContactName ?? t('call.unnamedContact'),
            phone: contactPhone,
          })}
          onPress={() => dialNumber(contactPhone)}
        />
      ) : null}
      <FieldError message={hasFailed ? t('call.failed') : undefined} />
      <AppText variant="strong" role="heading">
        {t('call.reasonsTitle')}
      </AppText>
      <AppText>{t('call.reasons')}</AppText>
    </>
  );
};
