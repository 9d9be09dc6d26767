import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {View} from 'react-native';
import {ChipGroup, type ChipOption} from './Chips';
import {SwitchRow, type SwitchRowProps} from './SwitchRow';
import {Text} from './Text';
import {TextField, type TextFieldProps} from './TextField';

interface FieldBinding<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldBinding<Values> & TextFieldProps) {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormSwitch<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldBinding<Values> & Pick<SwitchRowProps, 'label' | 'hint'>) {
  const {field} = useController({control, name});
  return <SwitchRow value={field.value} onChange={field.onChange} {...props} />;
}

export function FormChips<Values extends FieldValues>({
  control,
  name,
  label,
  options,
}: FieldBinding<Values> & {label: string; options: readonly ChipOption<unknown>[]}) {
  const {field, fieldState} = useController({control, name});
  return (
    <View>
      <Text variant="strong">{label}</Text>
      <ChipGroup isWrapped options={options} value={field.value} onChange={field.onChange} />
      {fieldState.error && (
        <Text role="alert" variant="caption" color="danger">
          {fieldState.error.message}
        </Text>
      )}
    </View>
  );
}
