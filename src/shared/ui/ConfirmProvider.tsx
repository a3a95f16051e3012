import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';

import { createRequiredContext } from '../lib/createRequiredContext';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

type Question = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type OpenQuestion = Question & { resolve: (isConfirmed: boolean) => void };

const [Provider, useConfirm] =
  createRequiredContext<(question: Question) => Promise<boolean>>('confirm');

export { useConfirm };

export const ConfirmProvider = ({ children }: { children: ReactNode }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [question, setQuestion] = useState<OpenQuestion | null>(null);

  const confirm = useCallback((newQuestion: Question) => {
    Keyboard.dismiss();
    return new Promise<boolean>(resolve => setQuestion({ ...newQuestion, resolve }));
  }, []);

  const answerQuestion = (isConfirmed: boolean): void => {
    question?.resolve(isConfirmed);
    setQuestion(null);
  };

  return (
    <Provider value={confirm}>
      {children}
      {question && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={question.title}
          onRequestClose={() => answerQuestion(false)}
        >
          <ScrollView
            style={{ backgroundColor: colors.backdrop }}
            contentContainerStyle={styles.backdrop}
          >
            <Card style={styles.dialog}>
              <AppText variant="header" role="heading" isCentered>
                {question.title}
              </AppText>
              <AppText color="textSecondary" isCentered>
                {question.message}
              </AppText>
              <View style={styles.buttons}>
                <Button
                  variant={question.isDestructive ? 'danger' : 'primary'}
                  label={question.confirmLabel}
                  onPress={() => answerQuestion(true)}
                />
                <Button
                  variant="secondary"
                  label={question.cancelLabel ?? t('actions.cancel')}
                  onPress={() => answerQuestion(false)}
                />
              </View>
            </Card>
          </ScrollView>
        </Modal>
      )}
    </Provider>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: 64,
  },
  dialog: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    paddingTop: 24,
    paddingBottom: SPACING.xl,
  },
  buttons: { gap: SPACING.sm, marginTop: SPACING.xs },
});
