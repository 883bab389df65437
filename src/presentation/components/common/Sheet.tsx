import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { radii, sizes, spacing, ThemeContext, useTheme } from '../../theme';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

export const IsInSheetContext = createContext(false);

interface SheetProps {
  title: string;
  /** Called when the user dismisses the sheet. The parent then stops rendering it. */
  onClose(): void;
  children: ReactNode;
}

/**
 * A bottom sheet as tall as its content, open while it is mounted.
 * Children render in a portal: they get the app's contexts and the theme, but not the screen's.
 */
export function Sheet({ title, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <SheetModal onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetHeader title={title} onClose={onClose} />
        <Column
          gap="md"
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          {children}
        </Column>
      </BottomSheetScrollView>
    </SheetModal>
  );
}

const TALL_SNAP_POINTS = ['90%'];

export function SheetModal({
  isTall = false,
  onClose,
  children,
}: Omit<SheetProps, 'title'> & { isTall?: boolean }) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useAndroidBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  function handleDismiss() {
    // Unmounting also dismisses, by which time the parent may have opened another sheet.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      topInset={insets.top + spacing.sm}
      keyboardBlurBehavior="restore"
      // Otherwise VoiceOver treats the whole sheet as one element.
      accessible={false}
      backdropComponent={Backdrop}
      backgroundStyle={[
        styles.background,
        { backgroundColor: theme.colors.background },
      ]}
      handleIndicatorStyle={{ backgroundColor: theme.colors.border }}
    >
      <ThemeContext value={theme}>
        <IsInSheetContext value>{children}</IsInSheetContext>
      </ThemeContext>
    </BottomSheetModal>
  );
}

export function SheetHeader({ title, onClose }: Omit<SheetProps, 'children'>) {
  return (
    <Row justify="space-between" style={styles.header}>
      <Typography variant="heading" role="heading">
        {title}
      </Typography>
      <IconButton icon={X} label="Close" onPress={onClose} />
    </Row>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radii.sheet },
  content: { paddingHorizontal: sizes.screenMargin },
  header: {
    paddingBottom: spacing.xs,
    paddingLeft: sizes.screenMargin,
    paddingRight: spacing.sm,
  },
});
