import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOffline } from '../../hooks/useIsOffline';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing, useTheme } from '../../theme';
import { IconButton } from './Button';
import { KeyboardAvoidingContainer } from './KeyboardAvoidingContainer';
import { Column, Row } from './Layout';
import { Notice } from './Notice';
import { Typography } from './Typography';

const ContentBottomInsetContext = createContext(0);

/** Returns the padding that keeps scrolled content clear of the tab bar and the home indicator. */
export function useContentBottomPadding(): number {
  return useContext(ContentBottomInsetContext) + spacing.lg;
}

export interface ScreenProps {
  /** Without a title there is no header, and the content starts under the status bar. */
  title?: string;
  /** A line above the title of a tab. */
  overline?: string;
  headerAction?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  overline,
  headerAction,
  footer,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const bottomInset = tabBarHeight ?? insets.bottom;
  const Header = tabBarHeight === undefined ? StackHeader : TabHeader;

  return (
    <KeyboardAvoidingContainer
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      {title !== undefined && (
        <View style={{ paddingTop: insets.top }}>
          <Header
            title={title}
            overline={overline}
            headerAction={headerAction}
          />
          <OfflineBanner />
        </View>
      )}
      <ContentBottomInsetContext value={footer ? 0 : bottomInset}>
        <Column fill>{children}</Column>
      </ContentBottomInsetContext>
      {footer ? (
        <Column
          gap="sm"
          style={[
            styles.footer,
            {
              borderColor: colors.border,
              paddingBottom: bottomInset + spacing.md,
            },
          ]}
        >
          {footer}
        </Column>
      ) : null}
    </KeyboardAvoidingContainer>
  );
}

type ScreenHeaderProps = Pick<
  ScreenProps,
  'title' | 'overline' | 'headerAction'
>;

function TabHeader({ title, overline, headerAction }: ScreenHeaderProps) {
  return (
    <Row gap="sm" style={styles.tabHeader}>
      <Column fill>
        {overline ? (
          <Typography variant="caption" color="textSecondary" numberOfLines={1}>
            {overline}
          </Typography>
        ) : null}
        <Typography
          variant="title"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </Typography>
      </Column>
      {headerAction}
    </Row>
  );
}

function StackHeader({ title, headerAction }: ScreenHeaderProps) {
  return (
    <Row gap="xs" style={styles.stackHeader}>
      <View style={styles.headerSlot}>
        <BackButton />
      </View>
      <Column fill>
        <Typography
          variant="heading"
          role="heading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </Typography>
      </Column>
      <View style={styles.headerSlot}>{headerAction}</View>
    </Row>
  );
}

export function BackButton({ variant }: { variant?: 'floating' }) {
  const navigation = useNavigation();
  return (
    navigation.canGoBack() && (
      <IconButton
        icon={ChevronLeft}
        label="Back"
        variant={variant}
        onPress={() => navigation.goBack()}
      />
    )
  );
}

export function OfflineBanner() {
  return (
    useIsOffline() && (
      <View style={styles.offlineBanner}>
        <Notice
          tone="warning"
          icon={WifiOff}
          title="Offline"
          message="Reconnect to make changes."
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  footer: {
    borderTopWidth: 1,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.md,
  },
  headerSlot: { minWidth: sizes.touchTarget },
  offlineBanner: {
    paddingBottom: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
  },
  screen: { flex: 1 },
  stackHeader: { minHeight: sizes.header, paddingHorizontal: spacing.sm },
  tabHeader: {
    minHeight: 64,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.sm,
  },
});
