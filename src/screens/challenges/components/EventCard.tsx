import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { Typography } from '@/components/common/Typography';
import type { Edition } from '@/domain/challenges/events';
import { daysBetween } from '@/domain/days';
import { eventText } from '@/i18n/phrases';
import { eventStyle } from '../../shared/challenges/eventStyle';
import { useToday } from '../../shared/hooks/useLiveState';
import { countTiles } from '../logic/runTiles';
import { dateRange, taskText } from '../logic/runText';
import { TileStrip, useBandLength } from './TileStrip';

/** An event in its own colours: its dates and, once it has begun, today's task. */
export function EventCard({ edition, children }: { edition: Edition; children?: ReactNode }) {
  const day = daysBetween(edition.firstDate, useToday()) + 1;
  const range = dateRange(edition.firstDate, edition.lastDate);
  const { ground, tones, pattern } = eventStyle(edition.id);
  const band = useBandLength();
  return (
    <Card hero style={{ backgroundColor: ground }}>
      <TileStrip {...countTiles(band, 0, pattern)} tones={tones} />
      <Typography kind="title" tone="onHero">
        {eventText(edition.id)?.title}
      </Typography>
      <Typography kind="caption" tone="onHeroMuted">
        {day > 0 ? t('challenges.season.dates', { range, day }) : range}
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
