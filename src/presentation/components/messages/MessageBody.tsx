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
        styles.bubble,
        isOwn ? styles.ownBubble : styles.receivedBubble,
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
  bubble: {
    borderRadius: radii.card,
    maxWidth: '82%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  ownBubble: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  receivedBubble: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
  },
});
