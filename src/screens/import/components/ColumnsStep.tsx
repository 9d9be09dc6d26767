import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {IMPORT_FIELDS, type ImportKind} from '../../../../server/src/domain/imports';
import {SectionCard} from '../../../components/Card';
import {SelectField} from '../../../components/SelectField';
import {Text} from '../../../components/Text';
import {assignColumnField, hasIdentifyingColumn, type ColumnFields} from '../../../features/imports/columnFields';
import {selectCurrentLocationId} from '../../../features/session/selectors';
import {useLayout} from '../../../hooks/useLayout';
import {useAppSelector} from '../../../hooks/useStore';
import type {ImportResult} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {buildOptionValues, convertOptionsToMapping, optionsSchema} from '../optionsForm';
import type {ImportFlow, ReadFile} from '../useImportFlow';
import {OptionsCard} from './OptionsCard';
import {ReadingCard} from './ReadingCard';
import {SourceCard} from './SourceCard';
import {StepButtons} from './StepButtons';

const styles = StyleSheet.create({scrollView: {flex: 1}});

interface ColumnsCardProps {
  kind: ImportKind;
  columns: ImportResult['columns'];
  columnFields: ColumnFields;
  onChange(columnFields: ColumnFields): void;
}

function ColumnsCard({kind, columns, columnFields, onChange}: ColumnsCardProps) {
  const {t} = useTranslation();
  const options = [null, ...IMPORT_FIELDS[kind]].map(value => ({
    value,
    label: value ? t(`imports.fields.${value}`) : t('imports.columns.ignore'),
  }));
  return (
    <SectionCard title={t('imports.columns.title')}>
      {columns.map(({title, samples}, index) => {
        const label = title || t('imports.columns.untitled', {number: index + 1});
        const isEmpty = title === '' && samples.length === 0;
        return isEmpty ? null : (
          <View key={index} className="flex-row items-center gap-3 border-t border-border px-4 py-3">
            <View className="flex-1 gap-0.5">
              <Text variant="strong" numberOfLines={2}>
                {label}
              </Text>
              <Text variant="caption" numberOfLines={2}>
                {joinDetails(...samples) || t('imports.columns.empty')}
              </Text>
            </View>
            <SelectField
              isLabelHidden
              label={label}
              options={options}
              value={columnFields[index] ?? null}
              onChange={field => onChange(assignColumnField(columnFields, index, field))}
              className="max-w-60 flex-1"
            />
          </View>
        );
      })}
    </SectionCard>
  );
}

export function ColumnsStep({kind, file, flow}: {kind: ImportKind; file: ReadFile; flow: ImportFlow}) {
  const {t} = useTranslation();
  const {hasTwoPanes} = useLayout();
  const locationId = useAppSelector(selectCurrentLocationId);
  const {fileName, result} = file;
  const {columnFields = []} = result.mapping;
  const {control, handleSubmit} = useForm({
    resolver: yupResolver(optionsSchema),
    defaultValues: buildOptionValues(result.mapping, locationId),
  });
  const preview = handleSubmit(values =>
    flow.readFile(file, {...result.mapping, ...convertOptionsToMapping(values)}, 'preview'),
  );

  function changeColumnFields(newFields: ColumnFields): void {
    flow.changeStep({
      step: 'columns',
      fileName,
      result: {...result, mapping: {...result.mapping, columnFields: newFields}},
    });
  }

  const sourceCard = <SourceCard file={file} onChange={mapping => flow.readFile(file, mapping, 'columns')} />;
  return (
    <>
      <KeyboardAwareScrollView bottomOffset={24} keyboardShouldPersistTaps="handled" style={styles.scrollView}>
        <View pointerEvents={flow.isBusy ? 'none' : 'auto'} className="gap-4">
          {result.readings.length > 0 && (
            <ReadingCard
              readings={result.readings}
              onChange={encoding => flow.readFile(file, {...result.mapping, encoding}, 'columns')}
            />
          )}
          <View className={`gap-4 ${hasTwoPanes ? 'flex-row items-start' : ''}`}>
            {!hasTwoPanes && sourceCard}
            <View className={hasTwoPanes ? 'flex-1' : ''}>
              <ColumnsCard
                kind={kind}
                columns={result.columns}
                columnFields={columnFields}
                onChange={changeColumnFields}
              />
            </View>
            <View className={`gap-4 ${hasTwoPanes ? 'w-[400px]' : ''}`}>
              {hasTwoPanes && sourceCard}
              {kind === 'products' && <OptionsCard control={control} columnFields={columnFields} />}
            </View>
          </View>
        </View>
      </KeyboardAwareScrollView>
      <StepButtons
        back={{label: t('imports.columns.back'), onPress: () => flow.changeStep({step: 'file'})}}
        next={{label: t('imports.columns.next'), onPress: preview, isBusy: flow.isBusy}}
        disabledReason={hasIdentifyingColumn(kind, columnFields) ? undefined : t(`imports.columns.required.${kind}`)}
      />
    </>
  );
}
