import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinEvent } from '@/application/challenges/commands';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Typography } from '@/components/common/Typography';
import type { Edition } from '@/domain/challenges/events';
import { addDays, daysBetween } from '@/domain/days';
import { formatDay } from '@/i18n/format';
import { eventText } from '@/i18n/phrases';
import { space } from '@/theme';
import { useToday } from '../../shared/hooks/useLiveState';
import { Screen } from '../../shared/Screen';
import { useEdition } from '../hooks/useRecords';
import { useStartRun } from '../hooks/useRunActions';
import { editionNote, pair, taskText } from '../logic/runText';
import { EventCard } from './EventCard';
import { Rules, StartButton } from './Intro';
import { RunHistory } from './RunHistory';

const FIRST_SHOWN = 4;

/** The tasks after today's, which is on the event's card. */
function TasksAhead({ edition: { id, event, firstDate } }: { edition: Edition }) {
  const [all, setAll] = useState(false);
  const today = daysBetween(firstDate, useToday()) + 1;
  const days = Array.from({ length: event.lengthDays }, (_, index) => index + 1).filter(
    (day) => day > today,
  );
  if (days.length === 0) return null;
  return (
    <Card testID="season-tasks" style={styles.tasks}>
      <Heading inCard title={t('challenges.season.ahead')} />
      {(all ? days : days.slice(0, FIRST_SHOWN)).map((day) => (
        <View key={day}>
          <Typography kind="captionStrong" tone="muted">
            {pair(t('challenges.day', { day }), formatDay(addDays(firstDate, day - 1), 'short'))}
          </Typography>
          <Typography>{taskText(id, day)}</Typography>
        </View>
      ))}
      {days.length > FIRST_SHOWN && (
        <Button
          variant="plain"
          label={t(`challenges.season.${all ? 'showFewer' : 'showAll'}`, { count: days.length })}
          onPress={() => setAll(!all)}
        />
      )}
    </Card>
  );
}

/** The event in season, or else the next one, as it can be read before joining. */
export function EventIntro() {
  const { edition, phase } = useEdition();
  const start = useStartRun('seasonal');
  const join = <StartButton label={t('challenges.season.join')} onPress={() => start(joinEvent)} />;
  return (
    <Screen title={t('challenges.names.seasonal')} footer={phase === 'open' && join}>
      <EventCard edition={edition}>
        <Typography tone="onHeroMuted">{eventText(edition.id)?.blurb}</Typography>
        {phase !== 'open' && (
          <Typography kind="label" tone="accent">
            {editionNote(edition, phase)}
          </Typography>
        )}
      </EventCard>
      <Rules
        rules={[
          ['time-outline', t('challenges.season.rules.daily')],
          ['return-down-back-outline', t('challenges.season.rules.late')],
          ['heart-outline', t('challenges.season.rules.join')],
        ]}
      />
      <TasksAhead edition={edition} />
      <RunHistory type="seasonal" />
    </Screen>
  );
}

const styles = StyleSheet.create({ tasks: { gap: space.md } });
