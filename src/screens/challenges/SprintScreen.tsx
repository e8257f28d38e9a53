import { t } from 'i18next';
import { startSprint } from '@/application/challenges/commands';
import { Screen } from '../shared/Screen';
import { Pitch, Rules, StartButton } from './components/Intro';
import { SprintArena } from './components/SprintArena';
import { useBests } from './hooks/useRecords';
import { useStartRun } from './hooks/useRunActions';
import { useCurrentRun } from './hooks/useRunStatuses';

function SprintIntro() {
  return (
    <>
      <Pitch
        type="sprint"
        headline={t('challenges.sprint.headline')}
        pitch={t('challenges.sprint.pitch')}
        best={useBests()?.sprint}
      />
      <Rules
        rules={[
          ['eye-off-outline', t('challenges.sprint.rules.stays')],
          ['pulse-outline', t('challenges.sprint.rules.buzz')],
          ['albums-outline', t('challenges.sprint.rules.sort')],
        ]}
      />
    </>
  );
}

export function SprintScreen() {
  const status = useCurrentRun('sprint');
  const start = useStartRun('sprint');
  return (
    <Screen
      title={t('challenges.names.sprint')}
      unscrolled={!!status}
      footer={!status && <StartButton onPress={() => start(startSprint)} />}
    >
      {status ? <SprintArena key={status.run.id} status={status} /> : <SprintIntro />}
    </Screen>
  );
}
