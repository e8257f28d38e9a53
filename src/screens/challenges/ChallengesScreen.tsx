import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { joinEvent } from '@/application/challenges/commands';
import { Heading } from '@/components/common/Heading';
import { LinkRow } from '@/components/common/LinkRow';
import { Columns } from '@/components/layout/Columns';
import type { RunType } from '@/domain/challenges/counts';
import { RUN_TYPES } from '@/domain/challenges/rules';
import { isInPlay } from '@/domain/challenges/status';
import { ButtonRow } from '../shared/ButtonRow';
import { Screen } from '../shared/Screen';
import { EventCard } from './components/EventCard';
import { FaceCard } from './components/FaceRow';
import { RunningCard } from './components/RunningCard';
import { ThemeCard } from './components/ThemeCard';
import { useBest, useEdition } from './hooks/useRecords';
import { useStartRun } from './hooks/useRunActions';
import { useRunStatuses } from './hooks/useRunStatuses';
import { editionNote } from './logic/runText';
import { VIEWS } from './views';

function StartRow({ type }: { type: Exclude<RunType, 'seasonal'> }) {
  const navigation = useNavigation();
  const best = useBest(type);
  return (
    <FaceCard
      testID={`start-${type}`}
      face={VIEWS[type].face}
      title={t(`challenges.names.${type}`)}
      detail={
        best ? t('challenges.list.best', { count: best }) : t(`challenges.list.pitch.${type}`)
      }
      onPress={() => navigation.navigate('Challenge', { type })}
    />
  );
}

export function ChallengesScreen() {
  const navigation = useNavigation();
  const statuses = useRunStatuses();
  const { edition, phase } = useEdition();
  const join = useStartRun('seasonal');
  const showEvent = () => navigation.navigate('Challenge', { type: 'seasonal' });

  const running = RUN_TYPES.flatMap((type) =>
    statuses.filter((one) => one.type === type && isInPlay(one)),
  );
  const free = RUN_TYPES.filter((type) => !running.some((one) => one.type === type));
  const joined = statuses.some(({ run }) => run.eventId === edition.id);

  // Evens out a tablet's columns. A phone's order is the same either way.
  const isBusy = running.length > free.length;
  const thisMonth = (
    <>
      <Heading title={t('challenges.list.thisMonth')} />
      {phase === 'open' && !joined && (
        <EventCard edition={edition}>
          <ButtonRow
            buttons={[
              {
                variant: 'accent',
                testID: 'season-join',
                label: t('challenges.season.join'),
                onPress: () => join(joinEvent, showEvent),
              },
              {
                variant: 'heroOutline',
                testID: 'season-about',
                label: t('challenges.season.about'),
                onPress: showEvent,
              },
            ]}
          />
        </EventCard>
      )}
      <ThemeCard />
    </>
  );

  const anyTime = (
    <>
      <Heading title={t('challenges.list.anyTime')} />
      {free.map((type) => type !== 'seasonal' && <StartRow key={type} type={type} />)}
      {phase !== 'open' && free.includes('seasonal') && (
        <FaceCard
          testID="start-seasonal"
          face={VIEWS.seasonal.face}
          title={t('challenges.names.seasonal')}
          detail={editionNote(edition, phase)}
          onPress={showEvent}
        />
      )}
      <LinkRow
        testID="past"
        icon="trophy-outline"
        title={t('challenges.past.title')}
        detail={t('challenges.past.detail')}
        onPress={() => navigation.navigate('Past')}
      />
    </>
  );

  return (
    <Screen wide title={t('tabs.Challenges')}>
      <Columns
        beside={
          <>
            {isBusy && thisMonth}
            {anyTime}
          </>
        }
      >
        {running.length > 0 && <Heading title={t('challenges.list.running')} />}
        {running.map((status) => (
          <RunningCard key={status.run.id} status={status} />
        ))}
        {!isBusy && thisMonth}
      </Columns>
    </Screen>
  );
}
