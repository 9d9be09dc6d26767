import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useRecord} from '../../features/records/hooks';
import {useDisclosure} from '../../hooks/useDisclosure';
import {joinDetails} from '../../utils/formatters';
import {CustomerPickerSheet} from '../customers/components/CustomerPickerSheet';

interface CustomerFieldProps {
  label: string;
  customerId: string | null;
  error?: string;
  /** Without it the field is read-only. */
  onChange?(customerId: string): void;
}

export function CustomerField({label, customerId, error, onChange}: CustomerFieldProps) {
  const {t} = useTranslation();
  const customer = useRecord('customers', customerId);
  const picker = useDisclosure();
  return (
    <View className="gap-1.5">
      <Text variant="strong">{label}</Text>
      <Pressable
        role="button"
        aria-label={joinDetails(label, customer?.name)}
        disabled={!onChange}
        onPress={picker.open}
        className={`min-h-11 flex-row items-center gap-2 rounded-field border px-3 py-2 active:opacity-70 ${error ? 'border-danger' : 'border-border'} ${onChange ? 'bg-card' : 'bg-muted'}`}>
        <Icon name="account-outline" color="secondary" />
        <Text color={customer ? 'foreground' : 'secondary'} className="flex-1">
          {customer?.name ?? t('calendar.form.chooseCustomer')}
        </Text>
        {onChange && <Icon name="chevron-down" color="secondary" />}
      </Pressable>
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {picker.isOpen && onChange && <CustomerPickerSheet onSelect={onChange} onClose={picker.close} />}
    </View>
  );
}
