import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import type { ImportResult } from '@/application/spreadsheet/importer';
import type { TaskStatus } from '@/application/transfer/task';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Typography } from '@/components/common/Typography';
import { refusalText } from '@/i18n/spreadsheetPhrases';
import { useStackNavigation } from '../routes';
import { useFeatures } from '../shared/hooks/useApp';
import { useStoreValue } from '../shared/hooks/useLiveState';
import { useUnloadWarning } from '../shared/hooks/useUnloadWarning';
import { Screen } from '../shared/Screen';
import { TaskReport } from '../shared/transfer/TaskReport';
import { ColumnList } from './components/ColumnList';
import { PastImports } from './components/PastImports';
import { PlanQuestions } from './components/PlanQuestions';
import { PlanResult } from './components/PlanResult';
import { RowList } from './components/RowList';

function describe(status: TaskStatus<ImportResult>) {
  if (status.phase === 'imported') return t('spreadsheet.imported', { count: status.things });
  if (status.phase !== 'takenBack') return undefined;
  const { fileName, staying: count } = status;
  return t(count ? 'spreadsheet.past.doneBut' : 'spreadsheet.past.done', { fileName, count });
}

export function ImportScreen() {
  const { importer } = useFeatures();
  const navigation = useStackNavigation();
  const preview = useStoreValue(importer.preview, (shown) => shown);
  const phase = useStoreValue(importer.task.status, (status) => status.phase);
  const working = phase === 'working';
  useUnloadWarning(working);
  useEffect(() => navigation.addListener('beforeRemove', importer.discard), [navigation, importer]);

  const scroll = useRef<ScrollView>(null);
  const previewing = preview !== null;
  useEffect(() => void scroll.current?.scrollTo({ y: 0, animated: false }), [previewing]);

  const report = (
    <TaskReport
      task={importer.task}
      describe={describe}
      explain={refusalText}
      testID="import-result"
    />
  );
  const count = preview?.plan.things ?? 0;
  const footer = preview && (
    <>
      {report}
      <Button
        testID="import-confirm"
        label={count ? t('spreadsheet.confirm', { count }) : t('spreadsheet.confirmNothing')}
        disabled={count === 0 || phase !== 'planned'}
        onPress={importer.confirm}
      />
    </>
  );

  return (
    <Screen title={t('spreadsheet.title')} footer={footer} scrollRef={scroll}>
      {preview ? (
        <>
          <PlanResult {...preview} />
          <PlanQuestions {...preview} onAnswer={importer.answer} />
          <RowList {...preview} onAnswer={importer.answer} />
          <ColumnList {...preview} onAnswer={importer.answer} />
        </>
      ) : (
        <>
          <Card>
            {phase === 'idle' && <Typography tone="muted">{t('spreadsheet.about')}</Typography>}
            <Button
              testID="import-choose"
              variant={phase === 'imported' ? 'outline' : 'primary'}
              icon="folder-open-outline"
              label={t('spreadsheet.choose')}
              disabled={working}
              onPress={importer.choose}
            />
            {report}
            {phase === 'imported' && (
              <Button
                testID="import-see-items"
                label={t('spreadsheet.seeItems')}
                onPress={() => navigation.popTo('Tabs', { screen: 'Items' })}
              />
            )}
          </Card>
          {!working && <PastImports onTakeBack={importer.takeBack} />}
        </>
      )}
    </Screen>
  );
}
