import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { startAttack } from '@/application/challenges/commands';
import { Card } from '@/components/common/Card';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import { categoryOf, LABEL_COLORS } from '@/domain/catalog';
import type { RunStatus } from '@/domain/challenges/rules';
import { monthTheme } from '@/domain/challenges/themes';
import { formatDay } from '@/i18n/format';
import { radius, space, themed } from '@/theme';
import { EVENT_STYLES } from '../../shared/challenges/eventStyle';
import { useCatalog, useToday } from '../../shared/hooks/useLiveState';
import { useRecentRuns } from '../hooks/useRecords';
import { useStartRun } from '../hooks/useRunActions';
import { useRunStatuses } from '../hooks/useRunStatuses';
import { countTiles } from '../logic/runTiles';
import { FaceRow } from './FaceRow';
import { TileStrip, useBandLength } from './TileStrip';

const type = 'categoryAttack';

/** This month's theme. The whole card starts it, and it shrinks to a row once begun. */
export function ThemeCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const start = useStartRun(type);
  const band = useBandLength();
  const theme = monthTheme(useToday());
  const { month, target, deadline } = theme;
  const category = categoryOf(useCatalog(), theme.categoryId);
  const isTheme = ({ run }: RunStatus) =>
    run.endDay === deadline && (!category || category.ids.includes(run.categoryId ?? ''));
  const running = useRunStatuses(type).find((status) => status.live && isTheme(status));
  const won = useRecentRuns(type).find((status) => status.state === 'completed' && isTheme(status));
  const begun = running ?? won;

  const title = t(`monthTheme.months.${month}`);
  const face = {
    pattern: Number(deadline.slice(5, 7)) + 2,
    color: category?.color ?? LABEL_COLORS.teal,
  };
  const showAttack = () => navigation.navigate('Challenge', { type });
  if (begun) {
    const { live, count, run } = begun;
    return (
      <FaceRow
        won={!live}
        testID={live ? 'month-theme-running' : 'month-theme-done'}
        face={face}
        title={title}
        detail={live ? t('monthTheme.running') : t('monthTheme.done', { count })}
        onPress={live ? showAttack : () => navigation.navigate('RunSummary', { id: run.id })}
      />
    );
  }

  const figures = { count: target, date: formatDay(deadline, 'short') };
  const plan = category
    ? t('monthTheme.plan', { ...figures, category: category.name })
    : t('monthTheme.planAnywhere', figures);
  const begin = () =>
    category
      ? start((app, replacing) => startAttack(app, theme, replacing), showAttack)
      : navigation.navigate('Challenge', { type, plan: 'theme' });
  return (
    <Tappable
      testID="month-theme"
      label={`${title}. ${plan}. ${t('challenges.start')}`}
      onPress={begin}
    >
      <Card hero style={styles.card}>
        <TileStrip {...countTiles(band, 0, face.pattern, face.color)} />
        <Typography kind="title" tone="onHero">
          {title}
        </Typography>
        <Typography tone="onHeroMuted">{plan}</Typography>
        <Typography kind="label" tone="onAccent" centered style={styles.start}>
          {t('challenges.start')}
        </Typography>
      </Card>
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  card: { backgroundColor: EVENT_STYLES.summer.ground },
  start: {
    marginTop: space.xs,
    padding: 14,
    borderRadius: radius.button,
    overflow: 'hidden',
    backgroundColor: colors.accent,
  },
}));
