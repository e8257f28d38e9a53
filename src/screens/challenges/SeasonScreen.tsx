import { useTranslation } from 'react-i18next';
import { joinEvent } from '@/application/challenges/commands';
import { Blank } from '@/components/common/Blank';
import { Copy } from '@/components/common/Copy';
import { Screen } from '../shared/Screen';
import { EventCard } from './components/EventCard';
import { Rules, StartButton } from './components/Intro';
import { SeasonPlay } from './components/SeasonPlay';
import { useEdition } from './hooks/useRecords';
import { useStartRun } from './hooks/useRunActions';
import { useCurrentRun } from './hooks/useStandings';
import { editionNote, runName } from './logic/runWords';

function SeasonIntro() {
  const { t } = useTranslation();
  const { edition, phase } = useEdition();
  const start = useStartRun('seasonal');
  const title = t('challenges.names.seasonal');
  if (phase !== 'open') {
    return (
      <Screen title={title}>
        <Blank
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
      <Copy tone="muted">{edition.event.blurb}</Copy>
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
  const standing = useCurrentRun('seasonal');
  if (!standing) return <SeasonIntro />;
  return (
    <Screen title={runName(standing.run)}>
      <SeasonPlay standing={standing} />
    </Screen>
  );
}
