import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FormTextField} from '../../../components/FormFields';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {SelectField} from '../../../components/SelectField';
import {Sheet} from '../../../components/Sheet';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {ImportMapping} from '../../../services/api.generated';
import {parseDecimal} from '../../../utils/validation';
import {headerRowSchema} from '../optionsForm';
import type {ReadFile} from '../useImportFlow';

interface HeaderRowSheetProps {
  rowNumber: number | undefined;
  onChange(rowNumber: number | undefined): void;
  onClose(): void;
}

function HeaderRowSheet({rowNumber, onChange, onClose}: HeaderRowSheetProps) {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm({
    resolver: yupResolver(headerRowSchema),
    defaultValues: {rowNumber: String(rowNumber)},
  });
  const submit = handleSubmit(values => {
    onClose();
    onChange(parseDecimal(values.rowNumber));
  });
  return (
    <Sheet
      title={t('imports.source.headerTitle')}
      onClose={onClose}
      footer={<Button isLarge label={t('common.done')} onPress={submit} className="flex-1" />}>
      <FormTextField
        control={control}
        name="rowNumber"
        label={t('imports.source.rowNumber')}
        inputMode="numeric"
        onSubmit={submit}
      />
    </Sheet>
  );
}

/** The choices that change how the file is read. `onChange` omits what the server should propose again. */
export function SourceCard({file, onChange}: {file: ReadFile; onChange(mapping: ImportMapping): void}) {
  const {t} = useTranslation();
  const headerSheet = useDisclosure();
  const {mapping, sheetNames} = file.result;
  const {sheetName, encoding, headerRowNumber} = mapping;
  return (
    <Card>
      <ListRow
        isFirst
        leading={<IconBox name="file-table-outline" />}
        title={file.fileName}
        subtitle={t('imports.source.headerRow', {rowNumber: headerRowNumber})}
        trailing={<Button variant="link" label={t('imports.source.changeRow')} onPress={headerSheet.open} />}
      />
      {sheetNames.length > 1 && (
        <SelectField
          label={t('imports.source.sheet')}
          options={sheetNames.map(value => ({value, label: value}))}
          value={sheetName}
          onChange={value => onChange({sheetName: value})}
          className="px-4 pb-4"
        />
      )}
      {headerSheet.isOpen && (
        <HeaderRowSheet
          rowNumber={headerRowNumber}
          onChange={rowNumber => onChange({sheetName, encoding, headerRowNumber: rowNumber})}
          onClose={headerSheet.close}
        />
      )}
    </Card>
  );
}
