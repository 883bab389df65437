import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { IconButton, Row } from '../common';

interface FieldArrayRowProps {
  removeLabel: string;
  /** Without it the row has no remove button. */
  onRemove?(): void;
  isRemoveDisabled?: boolean;
  children: ReactNode;
}

/** The labeled fields of one item of a field array, and the button that removes it. */
export function FieldArrayRow({
  removeLabel,
  onRemove,
  isRemoveDisabled,
  children,
}: FieldArrayRowProps) {
  return (
    <Row align="flex-start" gap="sm">
      {children}
      {onRemove && (
        <View style={styles.removeButton}>
          <IconButton
            icon={X}
            label={removeLabel}
            disabled={isRemoveDisabled}
            onPress={onRemove}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Centers the button on the inputs, below their labels.
  removeButton: { paddingTop: spacing.xl + spacing.xs },
});
