import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import type { IconName } from '@/components/common/Icon';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { space } from '@/theme';
import { useAttempt } from '../hooks/useAttempt';

interface Props {
  label: string;
  icon: IconName;
  testID: string;
  /** It stands on the page, where the hero has no room for it. */
  onPage?: boolean;
  work(): Promise<unknown>;
}

/** A one-tap offer at the foot of a hero card, where it cannot move the +1. It goes once taken. */
export function HeroAction({ work, onPage, ...button }: Props) {
  const attempt = useAttempt({ overlap: true });
  const guard = useDoubleTapGuard();
  function press() {
    guard();
    void attempt(work);
  }
  return (
    <Button
      {...button}
      variant={onPage ? 'primary' : 'heroOutline'}
      onPress={press}
      style={!onPage && styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { minHeight: 44, marginTop: space.sm } });
