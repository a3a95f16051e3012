import { StyleSheet, View } from 'react-native';

import { type ArticleBlock, parseArticleBody } from '../../domain/articles';
import { SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';

const Block = ({ kind, text }: ArticleBlock) => {
  if (kind === 'heading') {
    return (
      <AppText variant="header" role="heading" style={styles.heading}>
        {text}
      </AppText>
    );
  }
  return (
    <View style={styles.line}>
      {kind === 'bullet' && (
        <AppText aria-hidden color="seizure" style={[styles.text, styles.bullet]}>
          •
        </AppText>
      )}
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
};

export const ArticleBody = ({ body }: { body: string }) => (
  <View style={styles.body}>
    {parseArticleBody(body).map((block, index) => (
      <Block key={index} {...block} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  body: { gap: SPACING.md },
  heading: { marginTop: SPACING.sm },
  line: { flexDirection: 'row', gap: SPACING.md },
  text: { fontSize: 16, lineHeight: 25 },
  bullet: { flexShrink: 0, fontWeight: '700' },
});
