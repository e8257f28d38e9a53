import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Tiles } from '@/components/common/Tiles';
import { categoryOf } from '@/domain/catalog';
import type { Run } from '@/domain/records';
import { useCatalog } from '../../shared/hooks/useLiveState';
import { countTiles, patternOfRun, withColumns } from '../logic/runTiles';

interface Props {
  run: Run;
  count: number;
  children?: ReactNode;
}

/** The target as tiles, filling in the category's colour. */
export function AttackBoard({ run, count, children }: Props) {
  const color = categoryOf(useCatalog(), run.categoryId)?.color;
  const target = run.target ?? 0;
  return (
    <Card>
      <Heading
        inCard
        title={t('challenges.attack.board')}
        aside={t('common.xOfY', { x: count, y: target })}
      />
      <Tiles {...withColumns(countTiles(count, target, patternOfRun(run), color))} />
      {children}
    </Card>
  );
}
