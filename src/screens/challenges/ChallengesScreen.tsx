import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { joinEvent } from '@/application/challenges/commands';
import { Button } from '@/components/common/Button';
import { Heading } from '@/components/common/Heading';
import { Typography } from '@/components/common/Typography';
import { sprintEnd } from '@/domain/challenges/sprint';
import { closingFields, isInPlay, RUN_TYPES } from '@/domain/challenges/status';
import { space } from '@/theme';
import { Countdown } from '../shared/challenges/Countdown';
import { RUN_ROUTES } from '../shared/challenges/runRoutes';
import { Screen } from '../shared/Screen';
import { EventCard } from './components/EventCard';
import { PastRuns } from './components/PastRuns';
import { RunRow } from './components/RunRow';
import { useBests, useEdition } from './hooks/useRecords';
import { useStartRun } from './hooks/useRunActions';
import { useRunStatuses } from './hooks/useRunStatuses';
import { editionNote, progressText, RUN_ICONS, runName } from './logic/runWords';

export function ChallengesScreen() {
  const navigation = useNavigation();
  const statuses = useRunStatuses();
  const bests = useBests();
  const { edition, phase } = useEdition();
  const join = useStartRun('seasonal');

  const running = RUN_TYPES.flatMap(
    (type) => statuses.filter((one) => one.type === type && isInPlay(one)).at(-1) ?? [],
  );
  const ended = statuses.filter((one) => !running.includes(one));
  const joined = statuses.some(({ run }) => run.eventId === edition.id);
  const startable = RUN_TYPES.filter((type) => type !== 'seasonal').filter(
    (type) => !running.some((one) => one.type === type),
  );

  return (
    <Screen title={t('tabs.Challenges')}>
      {running.length > 0 && <Heading title={t('challenges.list.running')} />}
      {running.map((status) => (
        <RunRow
          key={status.run.id}
          testID={`running-${status.type}`}
          icon={RUN_ICONS[status.type]}
          title={runName(status.run)}
          detail={progressText(status)}
          ticking={status.type === 'sprint' && <Countdown endsAt={sprintEnd(status.run)} />}
          fraction={status.fraction}
          onPress={() => navigation.navigate(RUN_ROUTES[status.type])}
        />
      ))}

      {phase === 'open' && !joined && (
        <>
          <Heading title={t('challenges.list.inSeason')} />
          <EventCard edition={edition}>
            <Button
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
        <Typography kind="caption" tone="muted" centered>
          {editionNote(edition, phase)}
        </Typography>
      )}

      <PastRuns unclosed={ended.map((status) => ({ ...status.run, ...closingFields(status) }))} />
    </Screen>
  );
}

const styles = StyleSheet.create({ join: { marginTop: space.xs } });
