import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import type { Edition } from '@/domain/challenges/events';
import { daysBetween } from '@/domain/days';
import { formatDay } from '@/i18n/format';
import { useToday } from '../../shared/hooks/useBoard';
import { taskText } from '../logic/runWords';

/** The event in season: its dates and today's task. */
export function EventCard({ edition, children }: { edition: Edition; children?: ReactNode }) {
  const { t } = useTranslation();
  const day = daysBetween(edition.firstDate, useToday()) + 1;
  const range = t('challenges.dateRange', {
    from: formatDay(edition.firstDate, 'short'),
    to: formatDay(edition.lastDate, 'short'),
  });
  return (
    <Card hero>
      <Copy tone="onHeroMuted">{t('challenges.season.dates', { range, day })}</Copy>
      <Copy kind="title" tone="onHero">
        {edition.event.title}
      </Copy>
      <Copy tone="onHero">
        {t('challenges.season.todayTask', { task: taskText(edition.id, day) })}
      </Copy>
      {children}
    </Card>
  );
}
