import { t } from 'i18next';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import { MIN_TOUCH_SIZE, radius, space, themed } from '@/theme';

const SHOWN_AT_FIRST = 8;

/** One card of rows, of which the later ones are drawn only when asked for. */
export function ShortList({ children }: { children: ReactNode[] }) {
  const styles = useStyles();
  const [opened, setOpened] = useState(false);
  const isCut = !opened && children.length > SHOWN_AT_FIRST + 1;
  const more = t('progress.showMore', { count: children.length - SHOWN_AT_FIRST });
  return (
    <View style={styles.list}>
      {isCut ? children.slice(0, SHOWN_AT_FIRST) : children}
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
