import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { announce } from '@/components/announce';
import type { BillingFailure, Ownership } from '@/services/types/billing';
import { useApp, useFeatures } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useIsPremium } from '../../shared/hooks/useLiveState';

type Answer = Ownership | BillingFailure;

/** Leaves the screen once premium arrives, however it does: bought, restored or approved later. */
function useReturnWhenUnlocked(owned: boolean) {
  const { notices, haptics } = useApp();
  const navigation = useNavigation();
  const wasOwned = useRef(owned);
  useEffect(() => {
    if (owned && !wasOwned.current) {
      haptics.play('success');
      notices.show({ kind: 'info', text: t('premium.unlocked') });
      if (navigation.isFocused()) navigation.goBack();
    }
    wasOwned.current = owned;
  }, [owned, haptics, navigation, notices]);
}

export function usePurchase() {
  const { notices } = useApp();
  const { premium } = useFeatures();
  const owned = useIsPremium();
  const attempt = useAttempt();
  const [busy, setBusy] = useState(false);
  const [answer, setAnswer] = useState<Answer | null>(null);
  const price = useQuery({
    queryKey: ['premium', 'price'],
    queryFn: premium.getPrice,
    // Asked once for each visit: a change in the database says nothing about the price.
    staleTime: 'static',
    gcTime: 0,
    enabled: !owned,
  });
  useReturnWhenUnlocked(owned);

  const { giveBack } = premium;
  const quote = price.isFetching ? undefined : price.data;
  const latest = answer ?? (!owned && quote?.ok === false ? quote.failure : null);
  const shown = latest === 'notOwned' && giveBack ? 'notOwnedHere' : latest;
  const message =
    shown && shown !== 'owned' && shown !== 'cancelled' ? t(`premium.answers.${shown}`) : null;
  useEffect(() => {
    if (message) announce(message);
  }, [message]);

  const confirm = (call: () => Promise<Answer>) => () =>
    attempt(async () => {
      setBusy(true);
      setAnswer(null);
      const reply = await call().finally(() => setBusy(false));
      setAnswer(reply);
      if (owned && reply === 'owned') notices.show({ kind: 'info', text: t('premium.owned') });
    });

  return {
    owned,
    busy,
    message,
    price: quote,
    askPrice() {
      setAnswer(null);
      void price.refetch();
    },
    buy: confirm(premium.buy),
    restore: confirm(premium.restore),
    giveBack: giveBack && (() => attempt(giveBack)),
  };
}
