import { useCallback, useState } from 'react';
import { Screen } from '../shared/Screen';
import { AttackPlanner } from './components/AttackPlanner';
import { AttackPlay } from './components/AttackPlay';
import { useCurrentRun } from './hooks/useStandings';
import { runName } from './logic/runWords';

export function AttackScreen() {
  const standing = useCurrentRun('categoryAttack');
  const [planning, setPlanning] = useState(false);
  const plan = useCallback(() => setPlanning(true), []);
  const stopPlanning = () => setPlanning(false);
  if (!standing || planning) {
    return <AttackPlanner onCancel={standing && stopPlanning} onStarted={stopPlanning} />;
  }
  return (
    <Screen title={runName(standing.run)}>
      <AttackPlay standing={standing} onPlanAnother={plan} />
    </Screen>
  );
}
