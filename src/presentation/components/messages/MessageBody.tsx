import { StyleSheet } from 'react-native';

import { joinDetails } from '../../../domain/text';
import { radii, spacing, useTheme } from '../../theme';
import { Touchable, Typography } from '../common';

interface MessageBodyProps {
  text: string;
  /** The time, or the state of a message that is not sent yet. */
  caption: string;
  isOwn: boolean;
  onPress(): void;
}

export function MessageBody({
  text,
  caption,
  isOwn,
  onPress,
}: MessageBodyProps) {
  const { colors } = useTheme();
  const backgroundColor = isOwn ? colors.primaryContainer : colors.surface;
  return (
    <Touchable
      aria-label={joinDetails(isOwn && 'You', text, caption)}
      accessibilityHint="Shows options for this message"
      onPress={onPress}
      onLongPress={onPress}
      style={[
        styles.body,
        isOwn ? styles.own : styles.received,
        { backgroundColor },
      ]}
    >
      <Typography>{text}</Typography>
      <Typography variant="caption" color="textSecondary" align="right">
        {caption}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: {
    borderRadius: radii.card,
    maxWidth: '82%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
  },
});
