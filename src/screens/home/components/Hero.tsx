import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import type { RunType } from '@/domain/challenges/counts';
import { nextMilestone } from '@/domain/progress/milestones';
import { MIN_TOUCH_SIZE, space, useTextScale } from '@/theme';
import { useChallengeRing } from '../../shared/challenges/useChallengeRing';
import { useDeferredLiveState } from '../../shared/hooks/useLiveState';
import { LogButton } from '../../shared/logging/LogButton';
import { PresetChips } from '../../shared/logging/PresetChips';

/** As tall whatever it says, so that the +1 under it never moves. */
function useCaptionStyle() {
  const scale = Math.min(useTextScale(), 2);
  const stacked = scale > 1.15;
  return [
    styles.caption,
    stacked && styles.stacked,
    { height: stacked ? 44 * scale : MIN_TOUCH_SIZE },
  ];
}

interface CaptionProps {
  title: string;
  /** The challenge that it opens. Without one it opens Progress. */
  type?: RunType;
  children: ReactNode;
}

function Caption({ title, type, children }: CaptionProps) {
  const navigation = useNavigation();
  return (
    <Tappable
      testID="ring-target"
      label={title}
      // The figures are read too, and they change without this button rendering.
      aria-label={undefined}
      onPress={() =>
        type ? navigation.navigate('Challenge', { type }) : navigation.navigate('Progress')
      }
      style={useCaptionStyle()}
    >
      <Typography
        kind="label"
        tone="onHero"
        numberOfLines={1}
        maxFontSizeMultiplier={1.6}
        style={styles.title}
      >
        {title}
      </Typography>
      <Typography kind="label" tone="onHeroMuted" numberOfLines={1}>
        {children}
      </Typography>
    </Tappable>
  );
}

function FirstItemPointer() {
  return (
    <View style={[useCaptionStyle(), styles.pointer]}>
      <Typography kind="label" tone="onHero" centered style={styles.title}>
        {t('home.firstItem')}
      </Typography>
      <Icon name="arrow-down" size={18} tone="accent" />
    </View>
  );
}

function RingAndButton({ ringSize }: { ringSize: number }) {
  const challenge = useChallengeRing();
  const total = useDeferredLiveState(({ tally }) => tally.total);
  const milestone = nextMilestone(total);
  return (
    <>
      {total === 0 && !challenge ? (
        <FirstItemPointer />
      ) : (
        <Caption title={challenge?.title ?? t('home.nextMilestone')} type={challenge?.type}>
          {challenge ? challenge.detail : t('common.xOfY', { x: total, y: milestone })}
        </Caption>
      )}
      <LogButton size={ringSize} fraction={challenge?.fraction ?? total / milestone} />
    </>
  );
}

export const Hero = memo(function Hero({ ringSize }: { ringSize: number }) {
  const navigation = useNavigation();
  return (
    <Card hero style={styles.hero}>
      <RingAndButton ringSize={ringSize} />
      <View style={styles.chips}>
        <PresetChips
          extra={(crowded) => (
            <Chip
              onHero
              testID="add-pile"
              label={t('logging.addPile')}
              {...(crowded && { icon: 'layers-outline', text: '' })}
              onPress={() => navigation.navigate('Pile')}
            />
          )}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  hero: { gap: 0, paddingTop: 0, paddingHorizontal: space.sm, paddingBottom: 10 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.sm,
  },
  stacked: { flexDirection: 'column', justifyContent: 'center' },
  pointer: { flexDirection: 'row', justifyContent: 'center' },
  title: { flexShrink: 1, maxWidth: '100%' },
  chips: { marginTop: space.sm },
});
