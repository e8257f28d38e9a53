import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { Tiles } from '@/components/common/Tiles';
import { Typography } from '@/components/common/Typography';
import { useColumn } from '@/components/layout/useColumn';
import type { Edition } from '@/domain/challenges/events';
import { daysBetween } from '@/domain/days';
import { eventText } from '@/i18n/phrases';
import { space } from '@/theme';
import { eventStyle } from '../../shared/challenges/eventStyle';
import { useToday } from '../../shared/hooks/useLiveState';
import { countTiles } from '../logic/runTiles';
import { dateRange, taskText } from '../logic/runText';

/** An event in its own colours: its dates and, once it has begun, today's task. */
export function EventCard({ edition, children }: { edition: Edition; children?: ReactNode }) {
  const day = daysBetween(edition.firstDate, useToday()) + 1;
  const range = dateRange(edition.firstDate, edition.lastDate);
  const { ground, tones, pattern } = eventStyle(edition.id);
  const columns = useColumn().innerWidth > 420 ? 20 : 12;
  return (
    <Card hero style={{ backgroundColor: ground }}>
      <Tiles
        {...countTiles(2 * columns, 0, pattern)}
        columns={columns}
        tones={tones}
        style={styles.band}
      />
      <Typography tone="onHeroMuted">
        {day > 0 ? t('challenges.season.dates', { range, day }) : range}
      </Typography>
      <Typography kind="title" tone="onHero">
        {eventText(edition.id)?.title}
      </Typography>
      {day > 0 && (
        <Typography tone="onHero">
          {t('challenges.season.todayTask', { task: taskText(edition.id, day) })}
        </Typography>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ band: { marginBottom: space.xs } });
