import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  Card,
  Divider,
  durations,
  maxFontScales,
  ScrollTemplate,
  spacing,
  Text,
  useBackHandler,
  useTheme,
} from '@/design-system';

import {
  InboxIllustration,
  RepliesIllustration,
  TeamIllustration,
} from './components/illustrations';
import { PageIndicator } from './components/PageIndicator';

const PAGES = [
  { name: 'inbox', Illustration: InboxIllustration },
  { name: 'replies', Illustration: RepliesIllustration },
  { name: 'team', Illustration: TeamIllustration },
] as const;

const MIN_SWIPE_DISTANCE = 24;

export function OnboardingScreen({ onFinish }: { onFinish: () => void }) {
  const { t } = useTranslation();
  const { isRtl, fontScale } = useTheme();
  const insets = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(0);
  const { name, Illustration } = PAGES[pageIndex] ?? PAGES[0];
  const isLastPage = pageIndex === PAGES.length - 1;

  function changePage(offset: 1 | -1) {
    setPageIndex((index) => (PAGES[index + offset] ? index + offset : index));
  }

  useBackHandler(pageIndex > 0, () => changePage(-1));
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX }) => changePage(translationX > 0 === isRtl ? 1 : -1));

  return (
    <ScrollTemplate
      gradient
      trailing={
        <Button variant="plain" tone="secondary" label={t('common.skip')} onPress={onFinish} />
      }
      footer={
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
          <PageIndicator pageIndex={pageIndex} pageCount={PAGES.length} />
          <Button
            label={isLastPage ? t('onboarding.start') : t('common.next')}
            endIcon="arrow-right"
            onPress={isLastPage ? onFinish : () => changePage(1)}
          />
        </View>
      }
      contentStyle={styles.content}
    >
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.pager}>
          <Animated.View key={name} entering={FadeIn.duration(durations.push)}>
            <Card variant="raised" style={styles.card}>
              {/* Large text needs the whole card. */}
              {fontScale <= maxFontScales.header && (
                <View aria-hidden style={styles.illustration}>
                  <Illustration />
                  <Divider style={styles.divider} />
                </View>
              )}
              <Text
                role="heading"
                variant="display"
                maxFontSizeMultiplier={maxFontScales.header}
                style={styles.title}
              >
                {t(`onboarding.title.${name}`)}
              </Text>
              <Text tone="secondary">{t(`onboarding.message.${name}`)}</Text>
            </Card>
          </Animated.View>
        </View>
      </GestureDetector>
    </ScrollTemplate>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xxl },
  footer: { gap: spacing.lg, paddingHorizontal: spacing.xxl, paddingTop: spacing.sm },
  pager: { flexGrow: 1, justifyContent: 'center' },
  card: { gap: spacing.sm, padding: spacing.xl },
  illustration: { gap: spacing.sm },
  // Narrower than the card, so that the second line is more than one word.
  title: { maxWidth: 256 },
  divider: { marginVertical: spacing.md },
});
