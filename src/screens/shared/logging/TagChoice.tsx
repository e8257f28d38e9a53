import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { Chip } from '@/components/common/Chip';
import { ChoiceField } from '@/components/common/ChoiceField';
import { useCatalog } from '../hooks/useLiveState';

interface Props {
  value: string | null;
  onChange(tagId: string | null): void;
  /** Called before another screen opens. */
  onLeave(): void;
}

/** The tag for the next taps. New ones are made in Categories & Tags, which knows the free limit. */
export function TagChoice({ value, onChange, onLeave }: Props) {
  const navigation = useNavigation();
  const tags = useCatalog().tags.map(({ id, name }) => ({ value: id, label: name }));

  function makeTag() {
    onLeave();
    navigation.navigate('Catalog');
  }

  return (
    <ChoiceField
      label={t('home.tag')}
      choices={[{ value: null, label: t('home.noTag') }, ...tags]}
      value={value}
      onChange={onChange}
    >
      <Chip icon="add" label={t('home.newTag')} onPress={makeTag} />
    </ChoiceField>
  );
}
