import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { Sheet } from '../../shared/ui/Sheet';
import { WrapRow } from '../../shared/ui/WrapRow';
import { ActionPlanText } from './ActionPlanText';
import { CallOptions } from './CallOptions';

const TOPICS = [
  { key: 'call', icon: 'phone', Content: CallOptions },
  { key: 'plan', icon: 'clipboard-list', Content: ActionPlanText },
] as const;

/** "Call for help" and "Action plan", each with its sheet. */
export const HelpButtons = () => {
  const { t } = useTranslation('timer');
  const [openTopic, setOpenTopic] = useState<(typeof TOPICS)[number] | null>(null);
  return (
    <WrapRow>
      {TOPICS.map(topic => (
        <Button
          key={topic.key}
          variant="overlay"
          icon={topic.icon}
          label={t(`${topic.key}.title`)}
          onPress={() => setOpenTopic(topic)}
          style={styles.button}
        />
      ))}
      {openTopic && (
        <Sheet isOpen title={t(`${openTopic.key}.title`)} onClose={() => setOpenTopic(null)}>
          <openTopic.Content />
        </Sheet>
      )}
    </WrapRow>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
