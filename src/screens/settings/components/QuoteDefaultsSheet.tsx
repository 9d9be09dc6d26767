import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormFields';
import {Sheet} from '../../../components/Sheet';
import type {Business} from '../../../services/api.generated';
import {parseDecimal} from '../../../utils/validation';
import {quoteDefaultsSchema} from '../schemas';
import {useSaveBusiness} from '../useSaveBusiness';

export function QuoteDefaultsSheet({business, onClose}: {business: Business; onClose(): void}) {
  const {t} = useTranslation();
  const saveBusiness = useSaveBusiness(business, onClose);
  const {control, handleSubmit, formState} = useForm({
    resolver: yupResolver(quoteDefaultsSchema),
    defaultValues: {
      quoteExpiryDays: String(business.quoteExpiryDays),
      depositPercent: String(business.depositPercent),
      paymentTermsDays: String(business.paymentTermsDays),
      terms: business.terms,
      paymentInstructions: business.paymentInstructions,
    },
  });
  const save = handleSubmit(values =>
    saveBusiness({
      ...values,
      quoteExpiryDays: parseDecimal(values.quoteExpiryDays),
      depositPercent: parseDecimal(values.depositPercent),
      paymentTermsDays: parseDecimal(values.paymentTermsDays),
    }),
  );
  return (
    <Sheet
      title={t('settings.quotes.title')}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={<Button isLarge label={t('common.save')} onPress={save} className="flex-1" />}>
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="quoteExpiryDays"
          label={t('settings.quotes.expiry')}
          suffix={t('settings.quotes.days')}
          inputMode="numeric"
          className="flex-1"
        />
        <FormTextField
          control={control}
          name="depositPercent"
          label={t('settings.quotes.deposit')}
          suffix="%"
          inputMode="decimal"
          className="flex-1"
        />
      </View>
      <FormTextField
        control={control}
        name="paymentTermsDays"
        label={t('settings.quotes.paymentTerms')}
        hint={t('settings.quotes.paymentTermsHint')}
        suffix={t('settings.quotes.days')}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="terms"
        label={t('settings.quotes.terms')}
        hint={t('settings.quotes.termsHint')}
        multiline
      />
      <FormTextField
        control={control}
        name="paymentInstructions"
        label={t('settings.quotes.paymentInstructions')}
        hint={t('settings.quotes.paymentInstructionsHint')}
        multiline
      />
    </Sheet>
  );
}
