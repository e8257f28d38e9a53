import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { Typography } from '@/components/common/Typography';
import type { Edition } from '@/domain/challenges/events';
import { daysBetween } from '@/domain/days';
import { formatDay } from '@/i18n/format';
import { eventWords } from '@/i18n/phrases';
import { useToday } from '../../shared/hooks/useLiveState';
import { taskText } from '../logic/runWords';

/** The event in season: its dates and today's task. */
export function EventCard({ edition, children }: { edition: Edition; children?: ReactNode }) {
  const day = daysBetween(edition.firstDate, useToday()) + 1;
  const range = t('challenges.dateRange', {
    from: formatDay(edition.firstDate, 'short'),
    to: formatDay(edition.lastDate, 'short'),
  });
  return (
    <Card hero>
      <Typography tone="onHeroMuted">{t('challenges.season.dates', { range, day })}</Typography>
      <Typography kind="title" tone="onHero">
        {eventWords(edition.id)?.title}
      </Typography>
      <Typography tone="onHero">
        {t('challenges.season.todayTask', { task: taskText(edition.id, day) })}
      </Typography>
      {children}
    </Card>
  );
}
