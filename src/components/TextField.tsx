import {useState, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type TextInputProps} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import type {IconName} from '../device/deviceServices';
import {useTheme} from '../theme/ThemeProvider';
import {MAX_FONT_SCALE, TEXT_STYLES} from '../theme/typography';
import {IconButton} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onSubmitEditing'> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** A unit after the value, such as "sq ft". */
  suffix?: string;
  trailing?: ReactNode;
  /** Makes the return key "done". Without it the key moves to the next field. */
  onSubmit?(): unknown;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const {
    label,
    isLabelHidden,
    error,
    hint,
    icon,
    suffix,
    trailing,
    onSubmit,
    className = '',
    onBlur,
    secureTextEntry,
    ...inputProps
  } = props;
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const borderClassName = error ? 'border-danger' : isFocused ? 'border-primary' : 'border-border';
  const returnKeyProps: TextInputProps = {
    returnKeyType: onSubmit ? 'done' : 'next',
    submitBehavior: onSubmit ? 'blurAndSubmit' : 'submit',
    onSubmitEditing: () => (onSubmit ? onSubmit() : KeyboardController.setFocusTo('next')),
  };

  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && <Text variant="strong">{label}</Text>}
      <View
        className={`flex-row items-center gap-2 rounded-field border bg-card pl-3 ${trailing || secureTextEntry ? '' : 'pr-3'} ${borderClassName}`}>
        {icon && <Icon name={icon} color="secondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          secureTextEntry={secureTextEntry && !isRevealed}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          {...(props.multiline ? {} : returnKeyProps)}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`w-0 flex-1 ${props.multiline ? 'min-h-24 py-2.5' : 'min-h-[42px] py-0'}`}
          style={[TEXT_STYLES.input, {color: colors.foreground}]}
        />
        {suffix ? <Text color="secondary">{suffix}</Text> : null}
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hideText' : 'common.showText')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption">{hint}</Text>
      ) : null}
    </View>
  );
}
