import { t } from 'i18next';
import { joinEvent } from '@/application/challenges/commands';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { Typography } from '@/components/common/Typography';
import { Screen } from '../shared/Screen';
import { EventCard } from './components/EventCard';
import { Rules, StartButton } from './components/Intro';
import { SeasonPlay } from './components/SeasonPlay';
import { useEdition } from './hooks/useRecords';
import { useStartRun } from './hooks/useRunActions';
import { useCurrentRun } from './hooks/useRunStatuses';
import { editionNote, runName } from './logic/runWords';

function SeasonIntro() {
  const { edition, phase } = useEdition();
  const start = useStartRun('seasonal');
  const title = t('challenges.names.seasonal');
  if (phase !== 'open') {
    return (
      <Screen title={title}>
        <EmptyMessage
          icon={phase === 'done' ? 'trophy-outline' : 'leaf-outline'}
          title={t(
            phase === 'done' ? 'challenges.verdicts.completed' : 'challenges.season.between',
          )}
          body={editionNote(edition, phase)}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={<StartButton label={t('challenges.season.join')} onPress={() => start(joinEvent)} />}
    >
      <EventCard edition={edition} />
      <Typography tone="muted">{edition.event.blurb}</Typography>
      <Rules
        rules={[
          ['time-outline', t('challenges.season.rules.daily')],
          ['return-down-back-outline', t('challenges.season.rules.late')],
          ['heart-outline', t('challenges.season.rules.join')],
        ]}
      />
    </Screen>
  );
}

export function SeasonScreen() {
  const status = useCurrentRun('seasonal');
  if (!status) return <SeasonIntro />;
  return (
    <Screen title={runName(status.run)}>
      <SeasonPlay status={status} />
    </Screen>
  );
}
