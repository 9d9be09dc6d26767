import {useTranslation} from 'react-i18next';
import {IconButton} from './Button';
import {TextField} from './TextField';

interface SearchFieldProps {
  placeholder: string;
  /** For screen readers. Defaults to `placeholder`. */
  label?: string;
  value: string;
  onChange(value: string): void;
  onSubmit?(): void;
  /** Keeps the focus after Enter, so that a keyboard-style scanner can scan again. */
  isFocusKept?: boolean;
  className?: string;
}

export function SearchField({
  placeholder,
  label = placeholder,
  value,
  onChange,
  onSubmit = () => undefined,
  isFocusKept,
  className,
}: SearchFieldProps) {
  const {t} = useTranslation();
  return (
    <TextField
      role="searchbox"
      label={label}
      isLabelHidden
      icon="magnify"
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      onSubmit={onSubmit}
      returnKeyType="search"
      submitBehavior={isFocusKept ? 'submit' : 'blurAndSubmit'}
      autoCapitalize="none"
      autoCorrect={false}
      className={className}
      trailing={
        value ? (
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
            className="-my-px"
          />
        ) : undefined
      }
    />
  );
}
