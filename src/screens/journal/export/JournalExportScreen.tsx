import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import * as z from 'zod';
import {
  ALL_DAYS,
  type DayRange,
  PHOTO_SIZES,
  type PhotoSize,
  planExport,
} from '@/application/journalExport/choices';
import type { JournalExported } from '@/application/journalExport/journalExport';
import type { TaskStatus } from '@/application/transfer/task';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ChoiceField } from '@/components/common/ChoiceField';
import { Heading } from '@/components/common/Heading';
import { LoadingView } from '@/components/common/LoadingView';
import { SwitchRow } from '@/components/common/SwitchRow';
import { TextField } from '@/components/common/TextField';
import { Typography } from '@/components/common/Typography';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { useColumn } from '@/components/layout/useColumn';
import { checkDayRange } from '@/domain/dayRangeForm';
import { checkForm, textField } from '@/domain/forms';
import { problemText } from '@/i18n/phrases';
import { space } from '@/theme';
import { DayField } from '../../shared/fields/DayField';
import { useFeatures } from '../../shared/hooks/useApp';
import { useStoreValue, useToday } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';
import { useUnloadWarning } from '../../shared/hooks/useUnloadWarning';
import { Screen, TOAST_ROOM } from '../../shared/Screen';
import { TaskReport } from '../../shared/transfer/TaskReport';
import { ExportRow } from './ExportRow';
import { journalPages } from './journalPages';

const titleForm = z.object({ title: textField(100) });

function describe(status: TaskStatus<JournalExported>) {
  if (status.phase !== 'exported') return undefined;
  const { fileName, entries, missingPhotos } = status;
  const made = t('journalExport.done', { fileName, count: entries });
  return missingPhotos ? `${made} ${t('journalExport.missing', { count: missingPhotos })}` : made;
}

function countsText({ inRange, entries, photos }: ReturnType<typeof planExport>) {
  const leftOut = inRange.length - entries.length;
  const counts = [
    t('journalExport.entries', { count: entries.length }),
    photos > 0 && t('journalExport.photos', { count: photos }),
    leftOut > 0 && t('journalExport.leftOut', { count: leftOut }),
  ];
  return counts.filter(Boolean).join(' · ');
}

export function JournalExportScreen() {
  const { journalExport, journal } = useFeatures();
  const { task, remembered } = journalExport;
  const column = useColumn();
  const guard = useDoubleTapGuard();
  const today = useToday();
  const { title = '', leftOutIds = [], withoutThings } = useStoreValue(remembered, (all) => all);
  const [between, setBetween] = useState(false);
  const [typed, setTyped] = useState<Partial<DayRange>>({});
  const [photoSize, setPhotoSize] = useState<PhotoSize>();
  const working = useStoreValue(task.status, ({ phase }) => phase === 'working');
  useUnloadWarning(working);
  useEffect(() => task.clear, [task]);
  const drafts = useStoreValue(journal.held, (held) => held.drafts.length);
  const {
    data: outline,
    error,
    refetch,
  } = useRead(['journalOutline'], (tables) => tables.journal.outline(ALL_DAYS.from, ALL_DAYS.to));

  const range = between ? { from: outline?.[0]?.day ?? today, to: today, ...typed } : undefined;
  const checkedRange = range && checkDayRange(range);
  const rangeProblems = checkedRange && !checkedRange.ok ? checkedRange.problems : undefined;
  const checkedTitle = checkForm(titleForm, { title });
  const choices = { title, range, leftOutIds, withoutThings, photoSize };
  const plan = planExport((!rangeProblems && outline) || [], choices);
  const leftOut = new Set(leftOutIds);
  const allIn = plan.entries.length === plan.inRange.length;
  const nothing = t(range ? 'journalExport.nothing' : 'journalExport.empty');

  function include(entries: readonly { id: string }[], included: boolean) {
    const next = new Set(leftOut);
    for (const { id } of entries) next[included ? 'delete' : 'add'](id);
    remembered.setState({ leftOutIds: [...next] });
  }

  function exportChosen() {
    guard();
    void journalExport.run(journalPages, choices);
  }

  const form = (
    <View style={styles.header}>
      <Typography tone="muted">{t('journalExport.about')}</Typography>
      <Card style={styles.form}>
        <TextField
          testID="journal-export-title"
          label={t('journalExport.ownTitle')}
          placeholder={t('journalExport.page.title')}
          value={title}
          error={checkedTitle.ok ? undefined : problemText(checkedTitle.problems.title)}
          onChangeText={(text) => remembered.setState({ title: text })}
        />
        <ChoiceField
          label={t('journalExport.which')}
          choices={[
            { value: false, label: t('journalExport.all') },
            { value: true, label: t('journalExport.between') },
          ]}
          value={between}
          onChange={setBetween}
        />
        {range &&
          (['from', 'to'] as const).map((end) => (
            <DayField
              key={end}
              testID={`journal-export-${end}`}
              label={t(`journalExport.${end}`)}
              value={range[end]}
              max={today}
              error={problemText(rangeProblems?.[end])}
              onChange={(day) => setTyped({ ...typed, [end]: day })}
            />
          ))}
        <SwitchRow
          testID="journal-export-things"
          label={t('journalExport.withThings')}
          detail={t('journalExport.withThingsDetail')}
          value={!withoutThings}
          onChange={(wanted) => remembered.setState({ withoutThings: !wanted })}
        />
        {plan.heldPhotos > 0 && (
          <ChoiceField
            label={t('journalExport.photoSize')}
            hint={t('journalExport.sizeHint')}
            choices={PHOTO_SIZES.map((value) => ({
              value,
              label: t(`journalExport.sizes.${value}`),
            }))}
            value={plan.photoSize}
            onChange={setPhotoSize}
          />
        )}
      </Card>
      {drafts > 0 && (
        <Typography kind="captionStrong" tone="danger">
          {t('journalExport.draftsLeftOut', { count: drafts })}
        </Typography>
      )}
      {plan.inRange.length > 0 && (
        <View style={styles.listTitle}>
          <Heading inCard title={t('journalExport.list')} />
          <Button
            variant="plain"
            label={t(allIn ? 'journalExport.selectNone' : 'journalExport.selectAll')}
            onPress={() => include(plan.inRange, !allIn)}
          />
        </View>
      )}
    </View>
  );

  const footer = (
    <>
      <TaskReport task={task} describe={describe} testID="journal-export-result" />
      {outline && !rangeProblems && (
        <Typography kind="caption" tone="muted" testID="journal-export-count" aria-live="polite">
          {plan.inRange.length > 0 ? countsText(plan) : nothing}
        </Typography>
      )}
      <Button
        testID="dialog-confirm"
        icon="share-outline"
        label={t('journalExport.confirm')}
        disabled={working || plan.entries.length === 0 || !checkedTitle.ok}
        onPress={exportChosen}
      />
    </>
  );

  return (
    <Screen unscrolled title={t('journalExport.title')} footer={footer}>
      <FlatList
        data={plan.inRange}
        renderItem={({ item }) => (
          <ExportRow
            entry={item}
            included={!leftOut.has(item.id)}
            onChange={(included) => include([item], included)}
          />
        )}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={form}
        ListFooterComponent={outline ? null : <LoadingView error={error} onRetry={refetch} />}
        contentContainerStyle={[column.style, styles.list]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: TOAST_ROOM },
  header: { gap: space.md },
  form: { gap: space.lg },
  listTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
