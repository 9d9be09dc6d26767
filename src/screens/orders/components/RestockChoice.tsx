import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChipGroup} from '../../../components/Chips';
import {Text} from '../../../components/Text';

export function RestockChoice({restock, onChange}: {restock: boolean; onChange(restock: boolean): void}) {
  const {t} = useTranslation();
  const options = [
    {value: true, label: t('orders.return.restock')},
    {value: false, label: t('orders.return.writeOff')},
  ];
  return (
    <View>
      <Text variant="strong">{t('orders.return.goods')}</Text>
      <ChipGroup isWrapped options={options} value={restock} onChange={onChange} />
    </View>
  );
}
