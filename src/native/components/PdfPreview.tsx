import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfPreviewProps } from '../../shared/services/PlatformComponents';
import { LIGHT_COLORS } from '../../shared/theme/colors';

export const PdfPreview = ({ uri, onError }: PdfPreviewProps) => (
  // The library's default disables certificate validation.
  <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={styles.pdf} />
);

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: LIGHT_COLORS.transparent },
});
