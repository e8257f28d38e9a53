import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import type { Run } from '@/domain/records';
import { space, useTextScale } from '@/theme';
import { useStackNavigation } from '../../routes';
import { useCatalog } from '../../shared/hooks/useLiveState';
import { useEdition } from '../hooks/useRecords';
import { useStartRun } from '../hooks/useRunActions';
import { VIEWS } from '../views';

export function SummaryFooter({ run, onDone }: { run: Run; onDone(): void }) {
  const navigation = useStackNavigation();
  const start = useStartRun(run.type);
  const { edition, phase } = useEdition();
  const openEventId = phase === 'open' ? edition.id : null;
  const again = VIEWS[run.type].again(run, { catalog: useCatalog(), openEventId });
  const button = [styles.button, { flexBasis: 64 * useTextScale() }];
  return (
    <View style={styles.line}>
      {again && (
        <Button
          variant="outline"
          testID="summary-again"
          label={t('challenges.summary.again')}
          onPress={() => start(again, () => navigation.popTo('Challenge', { type: run.type }))}
          style={button}
        />
      )}
      <Button testID="summary-done" label={t('common.done')} onPress={onDone} style={button} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.xs },
});
