import {ActivityIndicator, Pressable} from 'react-native';
import type {IconName} from '../device/deviceServices';
import type {ColorToken} from '../theme/palette';
import {useTheme} from '../theme/ThemeProvider';
import {Icon} from './Icon';
import {Text} from './Text';

const VARIANTS = {
  primary: {className: 'border-primary bg-primary', color: 'on-primary'},
  secondary: {className: 'border-border bg-card', color: 'foreground'},
  tinted: {className: 'border-primary-tint bg-primary-tint', color: 'primary-text'},
  danger: {className: 'border-danger-tint bg-danger-tint', color: 'danger'},
  link: {className: 'border-transparent', color: 'primary-text'},
  plain: {className: 'border-transparent', color: 'secondary'},
  disabled: {className: 'border-muted bg-muted', color: 'secondary'},
} satisfies Record<string, {className: string; color: ColorToken}>;

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** 48 points high instead of 44, for the main actions of a screen. */
  isLarge?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  isLarge,
  className = '',
}: ButtonProps) {
  const {colors} = useTheme();
  const style = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-button border active:opacity-70 ${isLarge ? 'min-h-12' : 'min-h-11'} ${variant === 'link' && !isDisabled ? '' : 'px-3.5'} ${style.className} ${className}`}>
      {isBusy ? (
        <ActivityIndicator size="small" color={colors[style.color]} />
      ) : (
        icon && <Icon name={icon} color={style.color} />
      )}
      <Text variant="strong" color={style.color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

/** `label` is read by screen readers only. */
export function IconButton({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isDisabled,
  className = '',
}: ButtonProps & {icon: IconName}) {
  const style = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-button border active:opacity-70 ${style.className} ${className}`}>
      <Icon name={icon} size={22} color={style.color} />
    </Pressable>
  );
}
