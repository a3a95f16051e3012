import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../ui/ConfirmProvider';

/**
 * Asks before the screen closes while `hasChanges` is true. Returns the function that closes the
 * screen without asking, for use after a save.
 */
export const useDiscardGuard = (hasChanges: boolean): (() => void) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { t } = useTranslation();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldClose =
      isSaved.current ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (shouldClose) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSaved.current = true;
    navigation.goBack();
  };
};
