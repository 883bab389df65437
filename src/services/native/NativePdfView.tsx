import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import { useTheme } from '../../presentation/theme';
import type { PdfViewProps } from '../DeviceServices';

export function NativePdfView({ file, onError }: PdfViewProps) {
  const { colors } = useTheme();
  return (
    <Pdf
      source={{ uri: file.uri }}
      trustAllCerts={false}
      onError={onError}
      style={[styles.pdf, { backgroundColor: colors.surface }]}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1 },
});
