import { useNavigation } from '@react-navigation/native';
import { LinkRow } from '@/components/common/LinkRow';
import { useInView } from '@/components/layout/inView';
import { useIsPremium } from '../hooks/useLiveState';
import { usePremiumGate } from '../premium/usePremiumGate';

interface Props {
  /** The same every time, so that the row leads back to the entry that it began. */
  entryId: string;
  title: string;
  detail?: string;
  /** The entry's first line. */
  entry: string;
}

export function JournalRow({ entryId, title, detail, entry }: Props) {
  const navigation = useNavigation();
  const gate = usePremiumGate();
  const write = () => navigation.navigate('JournalEntry', { id: entryId, text: `${entry}\n\n` });
  return (
    <LinkRow
      testID={useInView() ? 'challenge-write' : undefined}
      icon="create-outline"
      trailingIcon={useIsPremium() ? undefined : 'lock-closed-outline'}
      title={title}
      detail={detail}
      onPress={() => gate('journal', write)}
    />
  );
}
