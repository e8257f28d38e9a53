import { t } from 'i18next';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import { MIN_TOUCH_SIZE, radius, space, themed } from '@/theme';

/** One card of rows, of which the later ones are drawn only when asked for. */
export function ShortList({ atFirst = 8, children }: { atFirst?: number; children: ReactNode[] }) {
  const styles = useStyles();
  const [opened, setOpened] = useState(false);
  const isCut = !opened && children.length > atFirst + 1;
  const more = t('progress.showMore', { count: children.length - atFirst });
  return (
    <View style={styles.list}>
      {isCut ? children.slice(0, atFirst) : children}
      {isCut && (
        <Tappable
          testID="show-more"
          label={more}
          onPress={() => setOpened(true)}
          style={styles.more}
        >
          <Typography kind="label" tone="primary" centered>
            {more}
          </Typography>
        </Tappable>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  list: {
    paddingVertical: space.xs,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  more: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
