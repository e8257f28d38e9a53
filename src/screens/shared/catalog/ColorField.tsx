import { t } from 'i18next';
import { View } from 'react-native';
import { Dot } from '@/components/common/Dot';
import { FieldFrame } from '@/components/common/FieldFrame';
import { Tappable } from '@/components/common/Tappable';
import { COLOR_NAMES, colorName, LABEL_COLORS } from '@/domain/catalog';
import { MIN_TOUCH_SIZE, radius, themed } from '@/theme';

const ROWS = [0, 4, 8, 12].map((first) => COLOR_NAMES.slice(first, first + 4));

/** The palette as swatches. The chosen one has a ring, and its name is written below. */
export function ColorField({ value, onChange }: { value: string; onChange(color: string): void }) {
  const styles = useStyles();
  const chosen = colorName(value);
  return (
    <FieldFrame label={t('catalog.colour')} hint={t(`catalog.colours.${chosen}`)}>
      <View role="radiogroup" aria-label={t('catalog.colour')} style={styles.rows}>
        {ROWS.map((names, row) => (
          <View key={row} style={styles.row}>
            {names.map((name) => (
              <Tappable
                key={name}
                role="radio"
                label={t(`catalog.colours.${name}`)}
                aria-checked={name === chosen}
                onPress={() => onChange(LABEL_COLORS[name])}
                style={[styles.swatch, name === chosen && styles.chosen]}
              >
                <Dot color={LABEL_COLORS[name]} size={32} />
              </Tappable>
            ))}
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = themed((colors) => ({
  rows: { flexDirection: 'row', flexWrap: 'wrap' },
  row: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-around' },
  swatch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  chosen: { borderWidth: 2, borderColor: colors.text },
}));
