import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import type { Advice } from '@/domain/decide';
import { space } from '@/theme';

export function Reasons({ reasons, onHero }: Pick<Advice, 'reasons'> & { onHero?: boolean }) {
  return (
    <View role="list" style={styles.list}>
      {reasons.map(({ question, leaning }) => {
        const text = t(`decide.reasons.${question}.${leaning}`);
        return (
          <View
            key={question}
            accessible
            role="listitem"
            aria-label={t('common.labelled', {
              label: t(`decide.leanings.${leaning}`),
              value: text,
            })}
            style={styles.reason}
          >
            <Icon
              name={leaning === 'keep' ? 'heart' : 'exit-outline'}
              size={18}
              tone={onHero ? 'accent' : 'primary'}
            />
            <Typography
              kind={onHero ? 'body' : 'caption'}
              tone={onHero ? 'onHero' : 'text'}
              style={styles.text}
            >
              {text}
            </Typography>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  reason: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
});
