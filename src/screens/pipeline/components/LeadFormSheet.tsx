import {yupResolver} from '@hookform/resolvers/yup';
import i18next from 'i18next';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as createId} from 'uuid';
import * as yup from 'yup';
import {isOpenLeadStage} from '../../../../server/src/domain/leads';
import {LIMITS} from '../../../../server/src/domain/limits';
import {Button} from '../../../components/Button';
import {ChipGroup} from '../../../components/Chips';
import {FormTextField} from '../../../components/FormFields';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {createLead, updateLead} from '../../../features/leads/commands';
import {useRecords} from '../../../features/records/hooks';
import {selectCurrentLocationId} from '../../../features/session/selectors';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useAppSelector} from '../../../hooks/useStore';
import type {Lead} from '../../../services/api.generated';
import {createFieldUpdate} from '../../../sync/fieldUpdate';
import {createDecimalSchema, createRequiredTextSchema, createTextSchema, parseDecimal} from '../../../utils/validation';
import {CustomerField} from '../../shared/CustomerField';

const leadFormSchema = yup.object({
  customerId: yup.string().required(() => i18next.t('calendar.form.customerRequired')),
  source: createRequiredTextSchema(),
  value: createDecimalSchema({max: LIMITS.maxDocumentTotal, decimalCount: 2, isZeroAllowed: true, isOptional: true}),
  notes: createTextSchema(LIMITS.textLength),
});

interface LeadFormSheetProps {
  /** The lead to edit. */
  lead?: Lead;
  /** The customer of the new lead. Without it the form asks for one. */
  customerId?: string;
  onAdded?(): void;
  onClose(): void;
}

export function LeadFormSheet({lead, customerId, onAdded, onClose}: LeadFormSheetProps) {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  const locationId = useAppSelector(selectCurrentLocationId);
  const [original] = useState(lead);
  const [id] = useState(() => lead?.id ?? createId());
  const fixedCustomerId = original?.customerId ?? customerId;
  const {control, handleSubmit, formState, setValue, watch} = useForm({
    resolver: yupResolver(leadFormSchema),
    defaultValues: {
      customerId: fixedCustomerId ?? '',
      source: original?.source ?? '',
      value: String(original?.value || ''),
      notes: original?.notes ?? '',
    },
  });
  const values = watch();
  const editOptions = {shouldDirty: true, shouldValidate: true};
  const otherOpenLead = useRecords('leads').find(
    other => other.id !== id && other.customerId === values.customerId && isOpenLeadStage(other.stage),
  );
  const sources = Object.values(t('pipeline.sources', {returnObjects: true}));
  const hasDocumentTotal = Boolean(original?.quoteId ?? original?.orderId);

  const saveLead = handleSubmit(async ({source, value, notes}) => {
    const fields = {source, notes, value: parseDecimal(value) ?? 0};
    const update = original && createFieldUpdate(original, fields);
    const command = original
      ? update && updateLead(update)
      : createLead({...fields, id, locationId, customerId: values.customerId});
    if (!command || (await submitCommand(command, t(original ? 'pipeline.saved' : 'pipeline.added')))) {
      onClose();
      onAdded?.();
    }
  });

  return (
    <Sheet
      title={t(original ? 'pipeline.editLead' : 'pipeline.addLead')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button isLarge label={t('common.save')} onPress={saveLead} className="flex-1" />}>
      <CustomerField
        label={t('calendar.form.customer')}
        customerId={values.customerId}
        error={formState.errors.customerId?.message}
        onChange={fixedCustomerId ? undefined : selectedId => setValue('customerId', selectedId, editOptions)}
      />
      {!original && otherOpenLead && (
        <Notice
          tone="info"
          message={t('pipeline.form.openLead', {stage: t(`pipeline.stages.${otherOpenLead.stage}`)})}
        />
      )}
      <View className="gap-1">
        <FormTextField
          control={control}
          name="source"
          label={t('pipeline.form.source')}
          placeholder={t('pipeline.form.sourcePlaceholder')}
        />
        <ChipGroup
          isWrapped
          options={sources.map(source => ({value: source, label: source}))}
          value={values.source}
          onChange={source => setValue('source', source, editOptions)}
        />
      </View>
      {!hasDocumentTotal && (
        <FormTextField
          control={control}
          name="value"
          label={t('pipeline.form.value')}
          hint={t('pipeline.form.valueHint')}
          inputMode="decimal"
        />
      )}
      <FormTextField control={control} name="notes" label={t('pipeline.form.notes')} multiline />
    </Sheet>
  );
}
