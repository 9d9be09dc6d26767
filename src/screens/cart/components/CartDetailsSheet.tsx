import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {multiplyDecimals} from '../../../../server/src/domain/decimal';
import {formatTaxRate} from '../../../../server/src/domain/formatting';
import {Button} from '../../../components/Button';
import {ChipGroup} from '../../../components/Chips';
import {FormChips, FormTextField} from '../../../components/FormFields';
import {Sheet} from '../../../components/Sheet';
import {selectCustomerJobSites} from '../../../features/jobSites/selectors';
import {useRecord} from '../../../features/records/hooks';
import {selectCurrency} from '../../../features/session/selectors';
import {useRunAction} from '../../../hooks/useAction';
import {useAppSelector} from '../../../hooks/useStore';
import {parseDecimal, parseTaxPercent} from '../../../utils/validation';
import {useDocumentEditor} from '../documentEditor';
import {createCartDetailsSchema} from '../schemas';

export function CartDetailsSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const runAction = useRunAction();
  const {content, customerId, taxRate, defaultTaxRate, saveTerms} = useDocumentEditor();
  const currency = useAppSelector(selectCurrency);
  const customer = useRecord('customers', customerId);
  const jobSites = useAppSelector(state => selectCustomerJobSites(state, customerId));
  const {control, handleSubmit, formState, setValue, watch} = useForm({
    resolver: yupResolver(createCartDetailsSchema(content.subtotal)),
    defaultValues: {
      discountKind: content.discountAmount === null ? ('percent' as const) : ('amount' as const),
      discount: String(content.discountAmount ?? content.discountPercent ?? ''),
      jobSiteAddress: content.jobSiteAddress ?? '',
      taxPercent: taxRate === null ? '' : String(multiplyDecimals(taxRate, 100)),
      notes: content.notes,
    },
  });
  const save = handleSubmit(values => {
    const discount = parseDecimal(values.discount) || null;
    const fields = {
      discountPercent: values.discountKind === 'percent' ? discount : null,
      discountAmount: values.discountKind === 'amount' ? discount : null,
      jobSiteAddress: values.jobSiteAddress || null,
      taxRate: values.taxPercent === '' ? null : parseTaxPercent(values.taxPercent),
      notes: values.notes,
    };
    return runAction(() => saveTerms(fields).then(onClose));
  });
  const otherAddresses = jobSites
    .map(({address}) => address)
    .filter(address => address && address !== customer?.address);

  return (
    <Sheet
      title={t('cart.details.title')}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={<Button isLarge label={t('cart.details.apply')} onPress={save} className="flex-1" />}>
      <View className="flex-row gap-4">
        <FormTextField
          control={control}
          name="discount"
          label={t('documents.discount')}
          suffix={watch('discountKind') === 'percent' ? '%' : currency}
          placeholder="0"
          inputMode="decimal"
          className="flex-1"
        />
        <FormChips
          control={control}
          name="discountKind"
          label={t('cart.details.discountKind')}
          options={(['percent', 'amount'] as const).map(value => ({value, label: t(`cart.details.${value}`)}))}
        />
      </View>
      <FormTextField
        control={control}
        name="jobSiteAddress"
        label={t('cart.details.jobSite')}
        placeholder={customer?.address ?? undefined}
        hint={t('cart.details.jobSiteHint')}
        autoCapitalize="words"
      />
      {otherAddresses.length > 0 && (
        <ChipGroup
          options={otherAddresses.map(value => ({value, label: value}))}
          value={watch('jobSiteAddress')}
          onChange={address => setValue('jobSiteAddress', address, {shouldDirty: true})}
        />
      )}
      <FormTextField
        control={control}
        name="taxPercent"
        label={t('cart.details.taxRate')}
        suffix="%"
        hint={t('cart.details.taxRateHint', {rate: formatTaxRate(defaultTaxRate)})}
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('cart.details.notes')}
        hint={t('cart.details.notesHint')}
        multiline
      />
    </Sheet>
  );
}
