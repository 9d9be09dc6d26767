import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatNumber} from '../../../../server/src/domain/formatting';
import {ChipGroup} from '../../../components/Chips';
import {Stepper} from '../../../components/Stepper';
import {listEntryModes, type EntryMode} from '../../../features/cart/lineInput';
import {calculateFloorArea, listFloorLines} from '../../../features/cart/measurements';
import {useFormatters} from '../../../hooks/useFormatters';
import {joinDetails} from '../../../utils/formatters';
import type {LineForm} from '../useLineForm';
import {RollLayout} from './RollLayout';
import {RoomsEditor} from './RoomsEditor';
import {WasteField} from './WasteField';

/** Lets a service take the area of all floors in the cart, or of one. */
function FloorAreaChips({form}: {form: LineForm}) {
  const {t} = useTranslation();
  const {formatQuantity} = useFormatters();
  const floorLines = listFloorLines(form.editor.content.lines);
  const areas = [
    {name: t('cart.line.allFloors'), requestedQty: calculateFloorArea(floorLines)},
    ...(floorLines.length > 1 ? floorLines : []),
  ];
  const labelsByArea = new Map(
    areas.map(({name, requestedQty}) => [
      String(requestedQty),
      joinDetails(name, formatQuantity(requestedQty, 'sqft')),
    ]),
  );
  if (floorLines.length === 0) {
    return null;
  }
  return (
    <ChipGroup
      isWrapped
      options={[...labelsByArea].map(([value, label]) => ({value, label}))}
      value={form.input.quantity}
      onChange={quantity => form.changeInput({quantity})}
    />
  );
}

export function LineQuantityFields({form}: {form: LineForm}) {
  const {t} = useTranslation();
  const {baseLine, input, errors, pricedLine, changeInput} = form;
  const modes = listEntryModes(baseLine);
  const isByArea = baseLine.unit === 'sqft';
  const getModeLabel = (mode: EntryMode) => t(`cart.modes.${mode === 'quantity' ? baseLine.unit : mode}`);

  return (
    <View className="gap-2">
      {modes.length > 1 && (
        <ChipGroup
          isWrapped
          options={modes.map(value => ({value, label: getModeLabel(value)}))}
          value={input.mode}
          onChange={mode => changeInput({mode})}
        />
      )}
      {input.mode === 'rooms' && (
        <RoomsEditor rooms={input.rooms} onChange={rooms => changeInput({rooms})} error={errors.rooms} />
      )}
      {input.mode === 'quantity' && (
        <Stepper
          label={t('cart.line.quantity')}
          suffix={t(`common.units.${baseLine.unit}`)}
          value={input.quantity}
          onChange={quantity => changeInput({quantity})}
          error={errors.quantity}
        />
      )}
      {input.mode === 'boxes' && (
        <Stepper
          label={t('cart.line.boxCount')}
          suffix={t('cart.line.boxesOf', {
            coverage: formatNumber(baseLine.coveragePerBox ?? 0),
            unit: t(`common.units.${baseLine.unit}`),
          })}
          value={input.boxes}
          onChange={boxes => changeInput({boxes})}
          error={errors.quantity}
        />
      )}
      {input.mode === 'quantity' && isByArea && baseLine.kind === 'service' && <FloorAreaChips form={form} />}
      {pricedLine?.rollDirection && (
        <RollLayout line={pricedLine} onChangeDirection={rollDirection => changeInput({rollDirection})} />
      )}
      {input.mode !== 'boxes' && isByArea && baseLine.kind === 'goods' && (
        <WasteField
          key={input.mode}
          value={input.mode === 'rooms' ? input.roomWaste : input.quantityWaste}
          onChange={waste => changeInput(input.mode === 'rooms' ? {roomWaste: waste} : {quantityWaste: waste})}
          error={errors.waste}
        />
      )}
    </View>
  );
}
