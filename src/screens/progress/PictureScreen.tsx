import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { readPastGoals } from '@/application/progress/goals';
import { readFirstDay, readWall, scopeOfGoal, type WallData } from '@/application/progress/wall';
import { LoadingView } from '@/components/common/LoadingView';
import { earlierDay, type Day } from '@/domain/days';
import { allSheets } from '@/domain/progress/wall';
import { unpackPicture } from '@/domain/tiles/pictureLink';
import { useToday } from '../shared/hooks/useLiveState';
import { useRead } from '../shared/hooks/useRead';
import { Screen } from '../shared/Screen';
import { StillToCome } from './components/StillToCome';
import { datesText } from './datesText';
import { useCounts } from './hooks/useCounts';
import { usePanels } from './hooks/usePanels';
import { tilePicture, wallPicture } from './picture/layout';
import { PicturePreview } from './picture/PicturePreview';

interface Progress {
  count: number;
  wall: WallData;
  since: Day | null;
  until: Day;
}

function WallPreview({ count, wall, since, until }: Progress) {
  const panels = usePanels(wall).map(({ colors }) => colors);
  const caption = t('progress.picture.caption', { count });
  const scale = wall.unit > 1 && t('progress.picture.unit', { count: wall.unit });
  const footer = [datesText(since ?? until, until), scale].filter(Boolean).join(' · ');
  const phrases = { count, caption, footer };
  // The first few things are shown larger than a whole sheet would allow.
  const layout =
    panels.length > 1
      ? wallPicture(phrases, panels)
      : tilePicture({ ...phrases, colors: panels[0] ?? [], pattern: 0 });
  return <PicturePreview layout={layout} />;
}

function ProgressPicture({ goalId }: { goalId?: string }) {
  const counts = useCounts();
  const today = useToday();
  const { data, error, refetch } = useRead(
    ['picture', counts, goalId, today],
    async (tables): Promise<Progress> => {
      const [goal] = goalId ? await readPastGoals(tables, today, goalId) : [];
      const scope = goal ? scopeOfGoal(goal) : counts;
      const [wall, since] = await Promise.all([
        readWall(tables, allSheets(scope.total), scope),
        goal?.record.startDay ?? readFirstDay(tables),
      ]);
      const until = earlierDay(today, goal?.record.endDay ?? today);
      return { count: scope.total, wall, since, until };
    },
  );
  return data ? <WallPreview {...data} /> : <LoadingView error={error} onRetry={refetch} />;
}

/** `picture` comes from `packPicture`. Without it, the picture is of a past goal, or of all progress so far. */
export function PictureScreen({
  route,
}: StaticScreenProps<{ picture?: string; goalId?: string } | undefined>) {
  const picture = unpackPicture(String(route.params?.picture));
  const { total } = useCounts();
  if (!picture && total === 0) return <StillToCome />;
  return (
    <Screen title={t('progress.picture.title')}>
      {picture ? (
        <PicturePreview layout={tilePicture(picture)} />
      ) : (
        <ProgressPicture goalId={route.params?.goalId} />
      )}
    </Screen>
  );
}
