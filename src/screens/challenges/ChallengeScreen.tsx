import type { StaticScreenProps } from '@react-navigation/native';
import type { RunType } from '@/domain/challenges/counts';
import { RUN_TYPES } from '@/domain/challenges/rules';
import { ChallengesScreen } from './ChallengesScreen';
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
  return RUN_TYPES.includes(type) ? <ScreenOf type={type} /> : <ChallengesScreen />;
}
