import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { announce } from '@/components/announce';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import { space } from '@/theme';

interface Props {
  icon: IconName;
  text: string;
  /** What a screen reader hears as the note appears. */
  spoken?: string;
  danger?: boolean;
  action?: { label: string; onPress(): void };
  testID: string;
}

/** Something to know about the journal or an entry. It stays for as long as it is true. */
export function Note({ icon, text, spoken, danger, action, testID }: Props) {
  useEffect(() => {
    if (spoken) announce(spoken);
  }, [spoken]);
  return (
    <Card testID={testID} style={styles.note}>
      <View style={styles.line}>
        <Icon name={icon} size={18} tone={danger ? 'danger' : 'primary'} />
        <Typography kind="caption" tone={danger ? 'danger' : 'text'} style={styles.text}>
          {text}
        </Typography>
      </View>
      {action && <Button variant="outline" testID={`${testID}-action`} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { padding: space.md },
  line: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1 },
});
