import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Product} from '../../../services/api.generated';

export function ProductSpecs({product}: {product: Product}) {
  const {t} = useTranslation();
  const {formatQuantity} = useFormatters();
  // An imported product may have specs with other keys, which show as they are.
  const specs = Object.entries(product.specs).map(([key, value]) => ({
    label: t(`catalog.specs.${key}`, {defaultValue: key}),
    value,
  }));
  if (product.coveragePerBox !== null) {
    specs.push({
      label: t('catalog.fields.coveragePerBox'),
      value: formatQuantity(product.coveragePerBox, product.unit),
    });
  }
  if (specs.length === 0) {
    return null;
  }
  return (
    <Card className="flex-row flex-wrap gap-x-4 gap-y-3 p-4">
      {specs.map(({label, value}) => (
        <View key={label} className="max-w-full grow gap-0.5">
          <Text variant="label">{label}</Text>
          <Text variant="strong">{value}</Text>
        </View>
      ))}
    </Card>
  );
}
