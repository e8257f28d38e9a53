import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { readWall } from '@/application/wall';
import { LoadingView } from '@/components/common/LoadingView';
import type { Span } from '@/domain/progress/wall';
import { useRead } from '../shared/hooks/useRead';
import { Screen } from '../shared/Screen';
import { StillToCome } from './components/StillToCome';
import { WallCard } from './components/WallCard';
import { useCounts } from './hooks/useCounts';

function WallPart({ from, to }: Span) {
  const counts = useCounts();
  const { data, error, refetch } = useRead(['wallPart', from, to, counts], (tables) =>
    readWall(tables, { from, to }, counts),
  );
  return (
    <Screen title={t('progress.wall.title')}>
      {data ? (
        <WallCard title={t('progress.wall.part', { first: from + 1, last: to })} wall={data} />
      ) : (
        <LoadingView error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}

/** One panel of a large wall, ten times closer. */
export function WallPartScreen({ route }: StaticScreenProps<{ from: number; to: number }>) {
  const [from, to] = [Number(route.params?.from), Number(route.params?.to)];
  const { total } = useCounts();
  const isSpan = [from, to].every(Number.isSafeInteger) && from >= 0 && from < Math.min(to, total);
  return isSpan ? <WallPart from={from} to={to} /> : <StillToCome />;
}
