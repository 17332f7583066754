import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutHeight, useThemedStyles, type Theme } from '../../hooks';
import { maxFontScales, spacing } from '../../tokens';
import { LineIcon, Text, type IconName } from '../atoms';
import { SheetModal } from './SheetModal';

export type SheetScrollHandle = BottomSheetScrollViewMethods;

interface SheetContentProps {
  title: string;
  subtitle?: string;
  subtitleIcon?: IconName;
  headerAction?: ReactNode;
  /** Pinned below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<SheetScrollHandle>;
  children: ReactNode;
}

export interface BottomSheetProps extends SheetContentProps {
  visible: boolean;
  onClose: () => void;
}

/**
 * A sheet as tall as its content, which scrolls when it exceeds the screen. It renders in
 * `OverlayProvider`'s portal, one commit after its parent: keep the state of a text input in a
 * component inside the sheet, and pass screen-level context values in as props.
 */
export function BottomSheet({ visible, onClose, ...contentProps }: BottomSheetProps) {
  if (!visible) return null;

  return (
    <SheetModal label={contentProps.title} onClose={onClose}>
      <SheetContent {...contentProps} />
    </SheetModal>
  );
}

function SheetContent({
  title,
  subtitle,
  subtitleIcon,
  headerAction,
  footer,
  scrollRef,
  children,
}: SheetContentProps) {
  const styles = useThemedStyles(createStyles);
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const [footerHeight, measureFooter] = useLayoutHeight();

  // The library sizes the sheet by the scroll content alone, so the footer overlaps a spacer in it.
  return (
    <>
      <BottomSheetScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={[0]}
      >
        <View>
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text role="heading" variant="title" maxFontSizeMultiplier={maxFontScales.header}>
                {title}
              </Text>
              {!!subtitle && (
                <View style={styles.subtitle}>
                  {subtitleIcon && (
                    <LineIcon
                      name={subtitleIcon}
                      size={13}
                      tone="secondary"
                      textVariant="smallBody"
                      maxFontSizeMultiplier={maxFontScales.header}
                    />
                  )}
                  <Text
                    variant="smallBody"
                    tone="secondary"
                    maxFontSizeMultiplier={maxFontScales.header}
                    style={styles.titles}
                  >
                    {subtitle}
                  </Text>
                </View>
              )}
            </View>
            {!!headerAction && <View style={styles.headerAction}>{headerAction}</View>}
          </View>
        </View>
        <View style={styles.body}>{children}</View>
        <View style={{ height: footer ? footerHeight : bottomPadding }} />
      </BottomSheetScrollView>
      {!!footer && (
        <View
          onLayout={measureFooter}
          style={[styles.footer, { marginTop: -footerHeight, paddingBottom: bottomPadding }]}
        >
          {footer}
        </View>
      )}
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.gutter,
      paddingBottom: spacing.md,
      backgroundColor: colors.raised,
    },
    titles: { flex: 1 },
    subtitle: { flexDirection: 'row', gap: 6 },
    headerAction: { marginEnd: -spacing.md },
    body: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.md,
      backgroundColor: colors.raised,
    },
  });
