import { t } from 'i18next';
import { Card } from '@/components/common/Card';
import { Typography } from '@/components/common/Typography';
import { LIMITS } from '@/domain/limits';
import { isEnough } from '@/domain/spreadsheet/columns';
import type { Plan } from '@/domain/spreadsheet/plan.types';
import { formatDay } from '@/i18n/format';
import { doubtText, shortCell, thingsText } from '@/i18n/spreadsheetPhrases';
import { useIsPremium } from '../../shared/hooks/useLiveState';

const MOST_NAMES = 30;

function listOf(names: readonly string[]) {
  const list = names.slice(0, MOST_NAMES).map(shortCell).join(', ');
  const count = names.length - MOST_NAMES;
  return { list: count > 0 ? t('spreadsheet.andMore', { list, count }) : list };
}

function spanText([first, last]: NonNullable<Plan['span']>) {
  return first === last
    ? t('spreadsheet.result.day', { day: formatDay(first) })
    : t('spreadsheet.result.span', { first: formatDay(first), last: formatDay(last) });
}

function detailsOf(plan: Plan, premium: boolean) {
  const { span, list, replaced, newLabels, inNotes } = plan;
  if (plan.waiting) {
    const needsColumn = plan.columns.length > 0 && !isEnough(plan.columns);
    return [t(needsColumn ? 'spreadsheet.result.needsColumn' : 'spreadsheet.result.waiting')];
  }
  const leftOut = plan.rows.filter(({ included }) => !included);
  const unfitting = [...inNotes.category, ...inNotes.tag];
  const pastLimit = !premium && inNotes.tag.length > 0;
  return [
    span && spanText(span),
    list?.counted && list.count > 0 && t('spreadsheet.result.startingCount', { count: list.count }),
    replaced > 0 && t('spreadsheet.result.replaced', { count: replaced }),
    newLabels.category.length > 0 &&
      t('spreadsheet.result.newCategories', listOf(newLabels.category)),
    newLabels.tag.length > 0 && t('spreadsheet.result.newTags', listOf(newLabels.tag)),
    unfitting.length > 0 && t('spreadsheet.result.inNotes', listOf(unfitting)),
    pastLimit && t('spreadsheet.result.tagLimit', { limit: LIMITS.freeTags }),
    leftOut.length > 0 && t('spreadsheet.result.leftOut', { count: leftOut.length }),
    plan.doubtfulColumns.length > 0 && doubtText(plan),
  ].filter((line) => typeof line === 'string');
}

/** What confirming would add. */
export function PlanResult({ fileName, plan }: { fileName: string; plan: Plan }) {
  const premium = useIsPremium();
  return (
    <Card hero testID="import-summary" aria-live="polite">
      <Typography kind="captionStrong" tone="onHeroMuted">
        {fileName}
      </Typography>
      {!plan.waiting && (
        <Typography kind="figure" tone="accent" maxFontSizeMultiplier={1.3}>
          {plan.things > 0 ? thingsText(plan.things) : t('spreadsheet.result.nothing')}
        </Typography>
      )}
      {detailsOf(plan, premium).map((line) => (
        <Typography key={line} tone="onHero">
          {line}
        </Typography>
      ))}
    </Card>
  );
}
