import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { readWall } from '@/application/progress/wall';
import { LoadingView } from '@/components/common/LoadingView';
import type { Span } from '@/domain/progress/wall';
import { useRead } from '../shared/hooks/useRead';
import { Screen } from '../shared/Screen';
import { StillToCome } from './components/StillToCome';
import { WallCard } from './components/WallCard';
import { useWallScope, type WallOf } from './hooks/useCounts';

function WallPart({ from, to, of }: Span & { of: WallOf }) {
  const scope = useWallScope(of);
  const { data, error, refetch } = useRead(['wallPart', from, to, scope], (tables) =>
    readWall(tables, { from, to }, scope),
  );
  return (
    <Screen title={t('progress.wall.title')}>
      {data ? (
        <WallCard
          title={t('progress.wall.part', { first: from + 1, last: to })}
          wall={data}
          of={of}
        />
      ) : (
        <LoadingView error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}

/** One panel of a large wall, ten times closer. */
export function WallPartScreen({
  route,
}: StaticScreenProps<{ from: number; to: number; of?: WallOf }>) {
  const [from, to] = [Number(route.params?.from), Number(route.params?.to)];
  const of = route.params?.of;
  const { total } = useWallScope(of);
  const isSpan = [from, to].every(Number.isSafeInteger) && from >= 0 && from < Math.min(to, total);
  return isSpan ? <WallPart from={from} to={to} of={of} /> : <StillToCome />;
}
