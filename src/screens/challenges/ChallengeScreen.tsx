import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect } from 'react';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import type { RunType } from '@/domain/challenges/counts';
import { RUN_TYPES } from '@/domain/challenges/rules';
import { monthTheme } from '@/domain/challenges/themes';
import { useStackNavigation } from '../routes';
import { useToday } from '../shared/hooks/useLiveState';
import { Screen } from '../shared/Screen';
import { AttackPlanner } from './components/AttackPlanner';
import { RunMenu } from './components/RunMenu';
import { useCurrentRun } from './hooks/useRunStatuses';
import { runName } from './logic/runText';
import { progressText, VIEWS } from './views';

function ScreenOf<T extends RunType>({ type }: { type: T }) {
  const view = VIEWS[type];
  const status = useCurrentRun(type);
  if (!status?.upcoming) return <view.Screen status={status} />;
  return (
    <Screen title={runName(status.run)} actions={<RunMenu status={status} />}>
      <EmptyMessage
        icon="time-outline"
        title={progressText(status)}
        body={t('challenges.upcomingBody')}
      />
    </Screen>
  );
}

/** `plan: 'theme'` opens the attack's form on this month's theme, to choose a category for it. */
export function ChallengeScreen({ route }: StaticScreenProps<{ type: RunType; plan?: 'theme' }>) {
  const { type, plan } = route.params;
  const today = useToday();
  const navigation = useStackNavigation();
  const known = RUN_TYPES.includes(type);
  useEffect(() => {
    if (!known) navigation.popTo('Tabs', { screen: 'Challenges' });
  }, [known, navigation]);
  if (plan && type === 'categoryAttack') {
    const show = () => navigation.popTo('Challenge', { type });
    return <AttackPlanner theme={monthTheme(today)} onStarted={show} />;
  }
  return known ? <ScreenOf type={type} /> : null;
}
