import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MixedLine} from '../../../../server/src/domain/stock';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {SwitchRow} from '../../../components/SwitchRow';
import {MixedLineRows} from './MixedLotsSheet';

interface MixedLotsFieldProps {
  orderNumber: string | null;
  mixedLines: MixedLine[];
  value: boolean;
  onChange(allowMixedLots: boolean): void;
}

/** Asks whether received goods may add a dye lot to the order's lines. It renders nothing without `mixedLines`. */
export function MixedLotsField({orderNumber, mixedLines, value, onChange}: MixedLotsFieldProps) {
  const {t} = useTranslation();
  if (mixedLines.length === 0) {
    return null;
  }
  return (
    <Card>
      <View className="gap-2 p-3">
        <Notice
          tone="warning"
          icon="palette-swatch-outline"
          message={t('supply.receive.mixedLots.warning', {number: orderNumber})}
        />
        <SwitchRow
          label={t('stock.mixedLots.confirm')}
          hint={t(value ? 'supply.receive.mixedLots.reserved' : 'supply.receive.mixedLots.unreserved')}
          value={value}
          onChange={onChange}
        />
      </View>
      <MixedLineRows mixedLines={mixedLines} />
    </Card>
  );
}
