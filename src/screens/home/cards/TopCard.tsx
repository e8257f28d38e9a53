import type { ReactNode } from 'react';
import { AttackCard } from './AttackCard';
import { BackupCard, UnfinishedRestoreCard } from './BackupCard';
import { GoalOfferCard } from './GoalOfferCard';
import { MonthEndedCard } from './MonthEndedCard';
import { SmallStepCard } from './SmallStepCard';
import { WaitingGameCard } from './WaitingGameCard';
import { WelcomeBackCard } from './WelcomeBackCard';

/** Most pressing first. Cards that pass or can be dismissed go above those that stay for days. */
const RANKED = [
  UnfinishedRestoreCard,
  WelcomeBackCard,
  BackupCard,
  MonthEndedCard,
  AttackCard,
  WaitingGameCard,
  GoalOfferCard,
  SmallStepCard,
];

/** Home's one card: the first in the ranking that has something to say. */
export function TopCard() {
  return RANKED.reduceRight<ReactNode>((next, Card) => <Card next={next} />, null);
}
