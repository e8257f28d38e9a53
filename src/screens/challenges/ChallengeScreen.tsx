import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect } from 'react';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import type { RunType } from '@/domain/challenges/counts';
import { RUN_TYPES } from '@/domain/challenges/rules';
import { useStackNavigation } from '../routes';
import { Screen } from '../shared/Screen';
import { RunExit } from './components/RunExit';
import { useCurrentRun } from './hooks/useRunStatuses';
import { runName } from './logic/runText';
import { progressText, VIEWS } from './views';

function ScreenOf<T extends RunType>({ type }: { type: T }) {
  const view = VIEWS[type];
  const status = useCurrentRun(type);
  if (!status?.upcoming) return <view.Screen status={status} />;
  return (
    <Screen title={runName(status.run)}>
      <EmptyMessage
        icon="time-outline"
        title={progressText(status)}
        body={t('challenges.upcomingBody')}
      >
        <RunExit run={status.run} live />
      </EmptyMessage>
    </Screen>
  );
}

export function ChallengeScreen({ route }: StaticScreenProps<{ type: RunType }>) {
  const { type } = route.params;
  const navigation = useStackNavigation();
  const known = RUN_TYPES.includes(type);
  useEffect(() => {
    if (!known) navigation.popTo('Tabs', { screen: 'Challenges' });
  }, [known, navigation]);
  return known ? <ScreenOf type={type} /> : null;
}
