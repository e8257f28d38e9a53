import { t } from 'i18next';
import { startGame } from '@/application/challenges/commands';
import { Screen } from '../shared/Screen';
import { GamePlay } from './components/GamePlay';
import { Pitch, Rules, StartButton } from './components/Intro';
import { useBests } from './hooks/useRecords';
import { useStartRun } from './hooks/useRunActions';
import { useCurrentRun } from './hooks/useRunStatuses';

function GameIntro() {
  return (
    <>
      <Pitch
        type="minimalist30"
        headline={t('challenges.game.title')}
        pitch={t('challenges.game.pitch')}
        best={useBests()?.minimalist30}
      />
      <Rules
        rules={[
          ['today-outline', t('challenges.game.rules.today')],
          ['refresh-outline', t('challenges.game.rules.fresh')],
          ['heart-outline', t('challenges.game.rules.miss')],
        ]}
      />
    </>
  );
}

export function GameScreen() {
  const status = useCurrentRun('minimalist30');
  const start = useStartRun('minimalist30');
  return (
    <Screen
      // A new run begins scrolled to the top.
      key={status?.run.id}
      title={t('challenges.names.minimalist30')}
      footer={!status && <StartButton onPress={() => start(startGame)} />}
    >
      {status ? <GamePlay status={status} /> : <GameIntro />}
    </Screen>
  );
}
