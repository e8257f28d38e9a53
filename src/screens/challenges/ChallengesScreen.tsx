import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { joinEvent } from '@/application/challenges/commands';
import { Button } from '@/components/common/Button';
import { Heading } from '@/components/common/Heading';
import { RUN_TYPES } from '@/domain/challenges/rules';
import { isInPlay } from '@/domain/challenges/status';
import { space } from '@/theme';
import { Countdown } from '../shared/challenges/Countdown';
import { Screen } from '../shared/Screen';
import { EventCard } from './components/EventCard';
import { PastRuns } from './components/PastRuns';
import { RunRow } from './components/RunRow';
import { useBest, useEdition } from './hooks/useRecords';
import { useStartRun } from './hooks/useRunActions';
import { useRunStatuses } from './hooks/useRunStatuses';
import { editionNote, runName } from './logic/runText';
import { progressText, VIEWS } from './views';

export function ChallengesScreen() {
  const navigation = useNavigation();
  const statuses = useRunStatuses();
  const bests = {
    sprint: useBest('sprint'),
    minimalist30: useBest('minimalist30'),
    categoryAttack: useBest('categoryAttack'),
  };
  const { edition, phase } = useEdition();
  const join = useStartRun('seasonal');

  const showEvent = () => navigation.navigate('Challenge', { type: 'seasonal' });

  const running = RUN_TYPES.flatMap((type) =>
    statuses.filter((one) => one.type === type && isInPlay(one)),
  );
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
          icon={VIEWS[status.type].icon}
          title={runName(status.run)}
          detail={progressText(status)}
          ticking={status.live && !!status.run.endsAt && <Countdown endsAt={status.run.endsAt} />}
          fraction={status.fraction}
          onPress={() => navigation.navigate('Challenge', { type: status.type })}
        />
      ))}

      {phase === 'open' && !joined && (
        <>
          <Heading title={t('challenges.list.inSeason')} />
          <EventCard edition={edition}>
            <Button
              variant="accent"
              testID="season-join"
              label={t('challenges.season.join')}
              onPress={() => join(joinEvent, showEvent)}
              style={styles.join}
            />
            <Button
              variant="heroOutline"
              testID="season-about"
              label={t('challenges.season.about')}
              onPress={showEvent}
            />
          </EventCard>
        </>
      )}

      {startable.length > 0 && <Heading title={t('challenges.list.startSomething')} />}
      {startable.map((type) => (
        <RunRow
          key={type}
          testID={`start-${type}`}
          icon={VIEWS[type].icon}
          title={t(`challenges.names.${type}`)}
          detail={
            bests[type]
              ? t('challenges.list.best', { count: bests[type] })
              : t(`challenges.list.pitch.${type}`)
          }
          onPress={() => navigation.navigate('Challenge', { type })}
        />
      ))}
      {phase !== 'open' && !running.some(({ type }) => type === 'seasonal') && (
        <RunRow
          testID="start-seasonal"
          icon={VIEWS.seasonal.icon}
          title={t('challenges.names.seasonal')}
          detail={editionNote(edition, phase)}
          onPress={showEvent}
        />
      )}

      <PastRuns bests={bests} />
    </Screen>
  );
}

const styles = StyleSheet.create({ join: { marginTop: space.xs } });
