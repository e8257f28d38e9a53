import { useCallback, useState } from 'react';
import { Screen } from '../shared/Screen';
import { AttackPlanner } from './components/AttackPlanner';
import { AttackPlay } from './components/AttackPlay';
import { useCurrentRun } from './hooks/useRunStatuses';
import { runName } from './logic/runWords';

export function AttackScreen() {
  const status = useCurrentRun('categoryAttack');
  const [planning, setPlanning] = useState(false);
  const plan = useCallback(() => setPlanning(true), []);
  const stopPlanning = () => setPlanning(false);
  if (!status || planning) {
    return <AttackPlanner onCancel={status && stopPlanning} onStarted={stopPlanning} />;
  }
  return (
    <Screen title={runName(status.run)}>
      <AttackPlay status={status} onPlanAnother={plan} />
    </Screen>
  );
}
