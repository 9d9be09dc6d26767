import {yupResolver} from '@hookform/resolvers/yup';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createId} from 'uuid';
import {Button} from '../../../components/Button';
import {FormSwitch, FormTextField} from '../../../components/FormFields';
import {Sheet} from '../../../components/Sheet';
import {createCustomer, updateCustomer} from '../../../features/customers/commands';
import {useSubmitCommand} from '../../../hooks/useAction';
import type {Customer} from '../../../services/api.generated';
import {createFieldUpdate} from '../../../sync/fieldUpdate';
import {
  convertToCustomerFields,
  convertToFormValues,
  customerFormSchema,
  type CustomerFormValues,
} from '../customerForm';
import {DuplicateNotice} from './DuplicateNotice';

interface CustomerFormSheetProps {
  /** The customer to edit. Without it the form creates one. */
  customer?: Customer;
  initialName?: string;
  /** Receives the saved customer, or the existing one that the user chose instead of a duplicate. */
  onSaved?(customerId: string): void;
  onClose(): void;
}

export function CustomerFormSheet({customer, initialName = '', onSaved, onClose}: CustomerFormSheetProps) {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  // Edits are relative to the values that the form opened with, even if a sync changes the record meanwhile.
  const [original] = useState(customer);
  const {control, handleSubmit, formState} = useForm({
    resolver: yupResolver(customerFormSchema),
    defaultValues: convertToFormValues(original ?? {name: initialName}),
  });

  function finishEditing(customerId: string): void {
    onClose();
    onSaved?.(customerId);
  }

  async function saveCustomer(values: CustomerFormValues): Promise<void> {
    const id = original?.id ?? createId();
    const fields = convertToCustomerFields(values);
    const update = original && createFieldUpdate(original, fields);
    const command = original ? update && updateCustomer(update) : createCustomer({...fields, id});
    if (!command || (await submitCommand(command, t('customers.form.saved')))) {
      finishEditing(id);
    }
  }

  return (
    <Sheet
      title={t(original ? 'customers.form.editTitle' : 'customers.new')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button isLarge label={t('customers.form.save')} onPress={handleSubmit(saveCustomer)} className="flex-1" />
      }>
      <FormTextField control={control} name="name" label={t('customers.fields.name')} autoCapitalize="words" />
      <FormTextField control={control} name="phone" label={t('customers.fields.phone')} keyboardType="phone-pad" />
      <FormTextField
        control={control}
        name="email"
        label={t('customers.fields.email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {!original && <DuplicateNotice control={control} onSelect={finishEditing} />}
      <FormTextField control={control} name="address" label={t('customers.fields.address')} autoCapitalize="words" />
      <FormTextField control={control} name="notes" label={t('customers.fields.notes')} multiline />
      <FormSwitch
        control={control}
        name="taxExempt"
        label={t('customers.fields.taxExempt')}
        hint={t('customers.form.taxExemptHint')}
      />
    </Sheet>
  );
}
