import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';
import type { RunType } from '@/domain/challenges/counts';
import { RUN_TYPES } from '@/domain/challenges/rules';
import { useStackNavigation } from '../routes';
import { useCurrentRun } from './hooks/useRunStatuses';
import { VIEWS } from './views';

/** A link names a type by its slug. */
export const typeInLinks = {
  parse: { type: (slug: string) => RUN_TYPES.find((type) => VIEWS[type].slug === slug) ?? slug },
  stringify: { type: (type: RunType) => (RUN_TYPES.includes(type) ? VIEWS[type].slug : type) },
};

function ScreenOf<T extends RunType>({ type }: { type: T }) {
  const view = VIEWS[type];
  return <view.Screen status={useCurrentRun(type)} />;
}

export function ChallengeScreen({ route }: StaticScreenProps<{ type: RunType }>) {
  const { type } = route.params;
  const navigation = useStackNavigation();
  const known = RUN_TYPES.includes(type);
  useEffect(() => {
    if (!known) navigation.popTo('Tabs', { screen: 'Challenges' });
  }, [known, navigation]);
  return known ? <ScreenOf type={type} /> : null;
}
