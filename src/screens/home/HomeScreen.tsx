import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { useBoard } from '../shared/hooks/useBoard';
import { LogButton } from '../shared/logging/LogButton';
import { PresetChips } from '../shared/logging/PresetChips';
import { Screen } from '../shared/Screen';

export function HomeScreen() {
  const total = useBoard((board) => board.tally.total);
  const today = useBoard((board) => board.tally.days[board.today] ?? 0);
  return (
    <Screen title="Home">
      <Copy testID="total-today">{today}</Copy>
      <Copy testID="total-all">{total}</Copy>
      <Card hero>
        <LogButton size={190} fraction={total / 10} />
        <PresetChips />
      </Card>
    </Screen>
  );
}
