import {useCallback, useEffect, useRef} from 'react';
import {Pressable, ScrollView, View, type LayoutChangeEvent} from 'react-native';
import {Text} from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  onLayout?(event: LayoutChangeEvent): void;
}

export function Chip({label, isSelected, onPress, onLayout}: ChipProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      onLayout={onLayout}
      className="min-h-11 max-w-full justify-center active:opacity-70">
      <View
        className={`rounded-full border px-3.5 py-2 ${isSelected ? 'border-foreground bg-foreground' : 'border-border bg-card'}`}>
        <Text variant="chip" numberOfLines={2} color={isSelected ? 'background' : 'foreground'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

/** Keeps part of the previous chip in view beside the selected one. */
const SCROLL_MARGIN = 120;

interface ChipGroupProps<Value> {
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Wraps onto further lines instead of scrolling sideways. */
  isWrapped?: boolean;
}

export function ChipGroup<Value>({options, value, onChange, isWrapped}: ChipGroupProps<Value>) {
  const scrollRef = useRef<ScrollView>(null);
  const offsetsByValue = useRef(new Map<Value, number>());

  const scrollToSelectedChip = useCallback(() => {
    const offset = offsetsByValue.current.get(value);
    if (offset !== undefined) {
      scrollRef.current?.scrollTo({x: Math.max(0, offset - SCROLL_MARGIN)});
    }
  }, [value]);
  useEffect(scrollToSelectedChip, [scrollToSelectedChip]);

  function handleChipLayout(chipValue: Value, event: LayoutChangeEvent): void {
    offsetsByValue.current.set(chipValue, event.nativeEvent.layout.x);
    if (chipValue === value) {
      scrollToSelectedChip();
    }
  }

  const group = (
    <View role="radiogroup" className={`flex-row gap-x-2 ${isWrapped ? 'flex-wrap' : ''}`}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={isWrapped ? undefined : event => handleChipLayout(option.value, event)}
        />
      ))}
    </View>
  );
  return isWrapped ? (
    group
  ) : (
    <View>
      <ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        {group}
      </ScrollView>
    </View>
  );
}
