import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatNumber} from '../../../../server/src/domain/formatting';
import type {ImportKind} from '../../../../server/src/domain/imports';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {useOpenTab} from '../../../navigation/useOpenTab';
import type {ImportPreviewRow, ImportResult, ImportRowIssue} from '../../../services/api.generated';
import type {ImportFlow, ReadFile} from '../useImportFlow';
import {countOutcomes, OUTCOMES, OutcomeTiles, type Outcome} from './OutcomeTiles';
import {AcceptedRow, RefusedRow} from './ResultRows';
import {StepButtons} from './StepButtons';

function OutcomeList({result, outcome}: {result: ImportResult; outcome: Outcome}) {
  const {t} = useTranslation();
  const rows: (ImportPreviewRow | ImportRowIssue)[] =
    outcome === 'refused' ? result.errors : result.rows.filter(row => row.action === outcome);
  const unlistedCount = countOutcomes(result)[outcome] - rows.length;
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="table-check"
        tone="neutral"
        title={t('imports.result.noRows')}
        hint={t(`imports.result.noRowsHint.${outcome}`)}
      />
    );
  }
  return (
    <FlashList
      key={outcome}
      data={rows}
      keyExtractor={row => String(row.rowNumber)}
      renderItem={({item, index}) =>
        'code' in item ? (
          <RefusedRow issue={item} isFirst={index === 0} />
        ) : (
          <AcceptedRow
            row={item}
            notices={result.notices.filter(notice => notice.rowNumber === item.rowNumber)}
            isFirst={index === 0}
          />
        )
      }
      ListFooterComponent={
        unlistedCount > 0 ? (
          <Text variant="caption" className="p-4 text-center">
            {t('imports.result.unlisted', {count: unlistedCount, value: formatNumber(unlistedCount)})}
          </Text>
        ) : null
      }
    />
  );
}

interface ResultStepProps {
  kind: ImportKind;
  file: ReadFile;
  isApplied: boolean;
  flow: ImportFlow;
}

/** What the file would do, or what it did once `isApplied`. */
export function ResultStep({kind, file, isApplied, flow}: ResultStepProps) {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const {fileName, result} = file;
  const counts = countOutcomes(result);
  const [outcome, setOutcome] = useState<Outcome>(OUTCOMES.find(name => counts[name] > 0) ?? 'create');
  const changedCount = result.createdCount + result.updatedCount;
  const changedCountValues = {count: changedCount, value: formatNumber(changedCount)};
  return (
    <>
      {isApplied && (
        <Notice
          tone="success"
          icon="check-circle-outline"
          message={t(`imports.result.done.${kind}`, changedCountValues)}
        />
      )}
      <OutcomeTiles counts={counts} value={outcome} onChange={setOutcome} />
      <Card className="flex-1">
        <OutcomeList result={result} outcome={outcome} />
      </Card>
      {result.skippedCount > 0 && (
        <Text variant="caption">{t('imports.result.skipped', {count: result.skippedCount})}</Text>
      )}
      {isApplied ? (
        <View className="flex-row justify-end gap-2">
          <Button
            isLarge
            variant="secondary"
            label={t('imports.result.another')}
            onPress={() => flow.changeStep({step: 'file'})}
            className="max-w-56 flex-1"
          />
          <Button
            isLarge
            label={t(`imports.result.open.${kind}`)}
            onPress={() => openTab(kind === 'products' ? 'Catalog' : 'Customers')}
            className="max-w-56 flex-1"
          />
        </View>
      ) : (
        <StepButtons
          back={{label: t('imports.result.back'), onPress: () => flow.changeStep({step: 'columns', fileName, result})}}
          next={{label: t(`imports.result.apply.${kind}`, changedCountValues), onPress: () => flow.applyFile(file)}}
          disabledReason={changedCount === 0 ? t('imports.result.nothingToImport') : undefined}
        />
      )}
    </>
  );
}
