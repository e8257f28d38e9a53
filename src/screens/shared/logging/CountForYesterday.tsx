import { t } from 'i18next';
import { countForYesterday } from '@/application/items/commands';
import { isSmallHours, wouldHelpYesterday } from '@/domain/progress/lateNight';
import { useApp } from '../hooks/useApp';
import { useDeferredLiveState, useStoreValue } from '../hooks/useLiveState';
import { useUndoable } from '../hooks/useUndoable';
import { HeroAction } from './HeroAction';

function Offer({ onPage }: { onPage?: boolean }) {
  const app = useApp();
  const undoable = useUndoable();
  const helps = useDeferredLiveState(({ tally }) =>
    wouldHelpYesterday(tally, app.calendar, app.clock.now()),
  );
  return (
    helps && (
      <HeroAction
        testID="count-for-yesterday"
        onPage={onPage}
        icon="moon-outline"
        label={t('home.countForYesterday')}
        work={() => undoable(countForYesterday, (count) => t('home.movedToYesterday', { count }))}
      />
    )
  );
}

/** For a hero card. It shows in the night after a day has ended, and only when it would help. */
export function CountForYesterday({ onPage }: { onPage?: boolean }) {
  const { ticker, calendar } = useApp();
  return (
    useStoreValue(ticker, ({ now }) => isSmallHours(calendar, now)) && <Offer onPage={onPage} />
  );
}
