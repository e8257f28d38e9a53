import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinEvent } from '@/application/challenges/commands';
import { Action } from '@/components/common/Action';
import { Copy } from '@/components/common/Copy';
import { Heading } from '@/components/common/Heading';
import { sprintEnd } from '@/domain/challenges/sprint';
import { isInPlay, outcomeOf, RUN_TYPES } from '@/domain/challenges/standing';
import { space } from '@/theme';
import { Countdown } from '../shared/challenges/Countdown';
import { RUN_ROUTES } from '../shared/challenges/runRoutes';
import { Screen } from '../shared/Screen';
import { EventCard } from './components/EventCard';
import { PastRuns } from './components/PastRuns';
import { RunRow } from './components/RunRow';
import { useBests, useEdition } from './hooks/useRecords';
import { useStartRun } from './hooks/useRunActions';
import { useStandings } from './hooks/useStandings';
import { editionNote, progressText, RUN_ICONS, runName } from './logic/runWords';

export function ChallengesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const standings = useStandings();
  const bests = useBests();
  const { edition, phase } = useEdition();
  const join = useStartRun('seasonal');

  const running = RUN_TYPES.flatMap(
    (type) => standings.filter((one) => one.type === type && isInPlay(one)).at(-1) ?? [],
  );
  const ended = standings.filter((one) => !running.includes(one));
  const joined = standings.some(({ run }) => run.eventId === edition.id);
  const startable = RUN_TYPES.filter((type) => type !== 'seasonal').filter(
    (type) => !running.some((one) => one.type === type),
  );

  return (
    <Screen title={t('tabs.Challenges')}>
      {running.length > 0 && <Heading title={t('challenges.list.running')} />}
      {running.map((standing) => (
        <RunRow
          key={standing.run.id}
          testID={`running-${standing.type}`}
          icon={RUN_ICONS[standing.type]}
          title={runName(standing.run)}
          detail={progressText(standing)}
          ticking={standing.type === 'sprint' && <Countdown endsAt={sprintEnd(standing.run)} />}
          fraction={standing.fraction}
          onPress={() => navigation.navigate(RUN_ROUTES[standing.type])}
        />
      ))}

      {phase === 'open' && !joined && (
        <>
          <Heading title={t('challenges.list.inSeason')} />
          <EventCard edition={edition}>
            <Action
              look="accent"
              testID="season-join"
              label={t('challenges.season.join')}
              onPress={() => join(joinEvent, () => navigation.navigate('Season'))}
              style={styles.join}
            />
          </EventCard>
        </>
      )}

      {startable.length > 0 && <Heading title={t('challenges.list.startSomething')} />}
      {startable.map((type) => (
        <RunRow
          key={type}
          testID={`start-${type}`}
          icon={RUN_ICONS[type]}
          title={t(`challenges.names.${type}`)}
          detail={
            bests?.[type]
              ? t('challenges.list.best', { count: bests[type] })
              : t(`challenges.list.pitch.${type}`)
          }
          onPress={() => navigation.navigate(RUN_ROUTES[type])}
        />
      ))}
      {phase !== 'open' && (
        <Copy kind="caption" tone="muted" centered>
          {editionNote(edition, phase)}
        </Copy>
      )}

      <PastRuns unclosed={ended.map((standing) => ({ ...standing.run, ...outcomeOf(standing) }))} />
    </Screen>
  );
}

const styles = StyleSheet.create({ join: { marginTop: space.xs } });
