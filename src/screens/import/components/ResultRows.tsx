import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {useCanShowInternal} from '../../../features/session/hooks';
import {useFormatters} from '../../../hooks/useFormatters';
import type {ImportPreviewRow, ImportRowIssue} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';

type PreviewProduct = NonNullable<ImportPreviewRow['product']>;

export function RefusedRow({issue, isFirst}: {issue: ImportRowIssue; isFirst: boolean}) {
  const {t} = useTranslation();
  const {rowNumber, rowLabel, code, field, value, firstRowNumber} = issue;
  const cause = t(`imports.issues.${code}`, {value, firstRowNumber});
  const column = issue.column || (field && t(`imports.fields.${field}`));
  return (
    <ListRow
      isFirst={isFirst}
      leading={<IconBox name="alert-circle-outline" tone="danger" size={36} />}
      title={joinDetails(t('imports.row.number', {rowNumber}), rowLabel)}
      subtitle={column ? t('imports.row.cause', {column, cause}) : cause}
    />
  );
}

function ProductPrice({product: {unit, price, previousPrice, cost}}: {product: PreviewProduct}) {
  const {t} = useTranslation();
  const {formatUnitPrice} = useFormatters();
  const canShowCost = useCanShowInternal('cost.read');
  return (
    <View className="items-end gap-0.5">
      <Text variant="strong" isTabular>
        {t(`imports.row.price.${unit}`, {price: formatUnitPrice(price)})}
      </Text>
      {previousPrice !== null && previousPrice !== price && (
        <Text variant="caption">{t('imports.row.previousPrice', {price: formatUnitPrice(previousPrice)})}</Text>
      )}
      {canShowCost && cost !== null && (
        <Text variant="caption">{t('imports.row.cost', {cost: formatUnitPrice(cost)})}</Text>
      )}
    </View>
  );
}

interface AcceptedRowProps {
  row: ImportPreviewRow;
  notices: ImportRowIssue[];
  isFirst: boolean;
}

export function AcceptedRow({row: {rowNumber, name, product, customer}, notices, isFirst}: AcceptedRowProps) {
  const {t} = useTranslation();
  const {formatQuantity} = useFormatters();
  const details = product
    ? [
        product.sku,
        product.coveragePerBox !== null &&
          t('imports.row.coverage', {quantity: formatQuantity(product.coveragePerBox, product.unit)}),
        product.openingStock !== null &&
          t('imports.row.stock', {quantity: formatQuantity(product.openingStock, product.unit)}),
      ]
    : [customer?.email, customer?.phone, customer?.address];
  const noticeCodes = [...new Set(notices.map(notice => notice.code))];
  const badges = noticeCodes.map(code => <Badge key={code} tone="warning" label={t(`imports.issues.${code}`)} />);
  return (
    <ListRow
      isFirst={isFirst}
      title={name}
      subtitle={joinDetails(t('imports.row.number', {rowNumber}), ...details)}
      badges={badges.length > 0 ? badges : undefined}
      trailing={product && <ProductPrice product={product} />}
    />
  );
}
