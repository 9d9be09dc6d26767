import {useController, type Control, type FieldPathByValue, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/Button';
import {TextField, type TextFieldProps} from '../../../components/TextField';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Packaging} from '../../../utils/formatters';
import {parseQuantityEntry, type QuantityEntry} from '../quantityEntry';

interface FormQuantityFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, QuantityEntry>;
  packaging: Packaging;
}

/** A stock quantity. Boxed goods switch between boxes and their unit, and show the other one as the hint. */
export function FormQuantityField<Values extends FieldValues>({
  control,
  name,
  packaging,
  hint,
  ...props
}: FormQuantityFieldProps<Values>) {
  const {t} = useTranslation();
  const {formatQuantity, formatStock} = useFormatters();
  const {field, fieldState} = useController({control, name});
  const entry: QuantityEntry = field.value;
  const {unit, coveragePerBox} = packaging;
  const isInBoxes = entry.boxSize !== null;
  const qty = parseQuantityEntry(entry);
  const conversion =
    qty && coveragePerBox !== null ? (isInBoxes ? formatQuantity(qty, unit) : formatStock(qty, packaging)) : undefined;

  return (
    <TextField
      ref={field.ref}
      inputMode="decimal"
      selectTextOnFocus
      value={entry.text}
      onChangeText={text => field.onChange({...entry, text})}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      hint={conversion ?? hint}
      suffix={t(`common.units.${isInBoxes ? 'box' : unit}`)}
      trailing={
        coveragePerBox !== null && (
          <IconButton
            variant="plain"
            icon="swap-horizontal"
            label={t('stock.switchUnit', {unit: t(`common.units.${isInBoxes ? unit : 'box'}`)})}
            onPress={() => field.onChange({...entry, boxSize: isInBoxes ? null : coveragePerBox})}
            className="-my-px -ml-2"
          />
        )
      }
      {...props}
    />
  );
}
