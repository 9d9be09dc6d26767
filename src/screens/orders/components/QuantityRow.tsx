import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {sumDecimals} from '../../../../server/src/domain/decimal';
import {IconButton} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import type {GoodsLine} from '../../../features/orders/predictions';
import {useLayout} from '../../../hooks/useLayout';
import {parseDecimal} from '../../../utils/validation';
import {ProductThumbnail} from '../../shared/Thumbnail';

interface QuantityRowProps {
  line: Pick<GoodsLine, 'productId' | 'name' | 'unit' | 'coveragePerBox'>;
  caption: string;
  text: string;
  error: string | undefined;
  onChangeText(text: string): void;
  /** An icon button after the stepper. */
  children?: ReactNode;
}

/** A line with a stepper that counts boxes for boxed goods. */
export function QuantityRow({line, caption, text, error, onChangeText, children}: QuantityRowProps) {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const {name} = line;
  const addStep = (step: number) => onChangeText(String(Math.max(0, sumDecimals([parseDecimal(text) ?? 0, step]))));
  return (
    <View className="gap-1">
      <View className={`gap-2 ${isPhone ? '' : 'flex-row items-center'}`}>
        <View className={`flex-row items-center gap-3 ${isPhone ? '' : 'flex-1'}`}>
          <ProductThumbnail productId={line.productId} />
          <View className="flex-1 gap-0.5">
            <Text variant="strong" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption">{caption}</Text>
          </View>
        </View>
        <View className={`flex-row gap-1.5 ${isPhone ? '' : children ? 'w-[278px]' : 'w-[228px]'}`}>
          <IconButton icon="minus" label={t('orders.quantity.decrease', {name})} onPress={() => addStep(-1)} />
          <TextField
            isLabelHidden
            selectTextOnFocus
            label={t('orders.quantity.label', {name})}
            keyboardType="decimal-pad"
            suffix={t(`common.units.${line.coveragePerBox === null ? line.unit : 'box'}`)}
            value={text}
            onChangeText={onChangeText}
            className="flex-1"
          />
          <IconButton icon="plus" label={t('orders.quantity.increase', {name})} onPress={() => addStep(1)} />
          {children}
        </View>
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="danger" className="text-right">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
