import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import type { RunStatus } from '@/domain/challenges/rules';
import { space } from '@/theme';
import { Countdown } from '../../shared/challenges/Countdown';
import { eventStyle } from '../../shared/challenges/eventStyle';
import { useTileColor } from '../../shared/progress/useTileColor';
import { runName } from '../logic/runText';
import { progressText, viewOf } from '../views';
import { TileStrip } from './TileStrip';

/** A run in play: how it stands, over its tiles so far. */
export function RunningCard({ status }: { status: RunStatus }) {
  const navigation = useNavigation();
  const { run, type, live } = status;
  const [name, progress] = [runName(run), progressText(status)];
  const view = viewOf(status);
  const tiles = view.strip?.(status) ?? view.tiles(status);
  const own = useTileColor()(run);
  const colors = tiles.colors.map((color) => (color === null ? own : color));
  const event = run.eventId ? eventStyle(run.eventId) : null;
  return (
    <Tappable
      testID={`running-${type}`}
      label={`${name}. ${progress}`}
      onPress={() => navigation.navigate('Challenge', { type })}
    >
      <Card hero style={event && { backgroundColor: event.ground }}>
        <View style={styles.line}>
          <Typography kind="label" tone="onHero" style={styles.text}>
            {name}
          </Typography>
          <Typography tone="onHeroMuted" style={styles.text}>
            {progress}
            {live && run.endsAt !== null && (
              <>
                {' · '}
                <Countdown endsAt={run.endsAt} />
              </>
            )}
          </Typography>
        </View>
        <TileStrip
          {...tiles}
          colors={colors}
          {...(event && { faint: [event.faint, event.ground] })}
        />
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  text: { flexShrink: 1 },
});
