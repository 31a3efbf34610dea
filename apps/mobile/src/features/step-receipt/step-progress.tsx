import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { DRAFT_STEPS, ITEM_STEPS, type DraftStep } from '@shoe-repair/domain/draft-steps';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from '../../ui/pressable';
import { ProgressBar } from '../../ui/progress-bar';
import { ScreenContext } from '../../ui/screen-context';
import { Text } from '../../ui/text';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { DRAFT_STEP_LABELS } from '../drafts/draft-step-labels';
import type { StepNavigation } from './use-step-navigation';

const SECTIONS: { label: MessageDescriptor; firstStep: DraftStep; stepCount: number }[] = [
  { label: DRAFT_STEP_LABELS.customer, firstStep: 'customer', stepCount: 1 },
  { label: DRAFT_STEP_LABELS.pickup, firstStep: 'pickup', stepCount: 1 },
  { label: msg`Items`, firstStep: ITEM_STEPS[0], stepCount: ITEM_STEPS.length },
  { label: DRAFT_STEP_LABELS.review, firstStep: 'review', stepCount: 1 },
];

/** One bar per section. Pressing a bar jumps to that section. */
export function StepProgress({ steps }: { steps: StepNavigation }) {
  const { t } = useLingui();
  const { widthStyle } = use(ScreenContext);
  const stepIndex = DRAFT_STEPS.indexOf(steps.position.step);
  return (
    <View role="tablist" style={[styles.row, widthStyle]}>
      {SECTIONS.map(({ label, firstStep, stepCount }) => {
        const progress = (stepIndex - DRAFT_STEPS.indexOf(firstStep) + 1) / stepCount;
        const isCurrent = progress > 0 && progress <= 1;
        return (
          <Pressable
            key={firstStep}
            role="tab"
            aria-label={t(label)}
            aria-selected={isCurrent}
            onPress={() => steps.jumpToPosition({ step: firstStep, itemIndex: 0 })}
            style={styles.section}
          >
            <ProgressBar label={t(label)} progress={progress} />
            <Text
              variant="caption"
              weight={isCurrent ? 'semibold' : 'regular'}
              color={isCurrent ? 'text' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {t(label)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  section: { flex: 1, gap: 6, minHeight: MIN_TOUCH_SIZE },
});
