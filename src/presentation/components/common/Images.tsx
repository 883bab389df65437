import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { getInitials } from '../../../domain/text';
import { radii, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Typography } from './Typography';

/** A square product image, or a placeholder for a product without one. */
export function Thumbnail({
  url,
  size = 56,
}: {
  url: string | null | undefined;
  size?: number;
}) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        styles.thumbnail,
        { width: size, height: size, backgroundColor: colors.surface },
      ]}
    >
      <ImageWithFallback url={url}>
        <Icon icon={ImageIcon} color="textSecondary" />
      </ImageWithFallback>
    </View>
  );
}

interface AvatarProps {
  name: string;
  url?: string | null;
  size?: number;
}

/** A round image, or the name's initials on the primary color. */
export function Avatar({ name, url, size = 48 }: AvatarProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        styles.avatar,
        { width: size, height: size, backgroundColor: colors.primary },
      ]}
    >
      <ImageWithFallback url={url}>
        <Typography
          variant="heading"
          color="onPrimary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </Typography>
      </ImageWithFallback>
    </View>
  );
}

interface ImageWithFallbackProps {
  url: string | null | undefined;
  /** Rendered if `url` is missing or fails to load. */
  children: ReactNode;
}

function ImageWithFallback({ url, children }: ImageWithFallbackProps) {
  // Not a boolean, because a recycled list row keeps its state when `url` changes.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (!url || url === failedUrl) {
    return children;
  }
  return (
    <Image
      source={{ uri: url }}
      style={StyleSheet.absoluteFill}
      onError={() => setFailedUrl(url)}
    />
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.pill },
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  thumbnail: { borderRadius: radii.thumbnail },
});
