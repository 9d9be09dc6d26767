import {Pressable, View} from 'react-native';
import {Text} from './Text';

export interface ChartColumn {
  key: string;
  label: string;
  value: number;
  /** The formatted value, for screen readers. */
  valueLabel: string;
}

interface ColumnChartProps {
  columns: readonly ChartColumn[];
  highlightedKey: string | undefined;
  onPress(column: ChartColumn): void;
  /** The value at the top of the chart, shown with a grid line. */
  scaleLabel?: string;
  /** Sets the height. */
  className: string;
}

const MAX_SPACED_COLUMN_COUNT = 16;
const MAX_LABELED_COLUMN_COUNT = 5;

export function ColumnChart({columns, highlightedKey, onPress, scaleLabel, className}: ColumnChartProps) {
  const maxValue = Math.max(...columns.map(column => column.value), 1);
  const hasAllLabels = columns.length <= MAX_LABELED_COLUMN_COUNT;
  const axisColumns = hasAllLabels ? columns : [columns[0], columns[Math.floor(columns.length / 2)], columns.at(-1)];

  return (
    <View className={`gap-2 ${className}`}>
      {scaleLabel !== undefined && (
        <View aria-hidden className="-mb-2 border-b border-border">
          <Text variant="caption" isTabular>
            {scaleLabel}
          </Text>
        </View>
      )}
      <View className={`flex-1 flex-row ${columns.length > MAX_SPACED_COLUMN_COUNT ? 'gap-0.5' : 'gap-2'}`}>
        {columns.map(column => (
          <Pressable
            key={column.key}
            role="button"
            aria-label={`${column.label}, ${column.valueLabel}`}
            onPress={() => onPress(column)}
            className="flex-1 items-center justify-end active:opacity-70">
            <View
              className={`min-h-1 w-full max-w-24 rounded-b-sm rounded-t-lg bg-primary ${column.key === highlightedKey ? '' : 'opacity-25'}`}
              style={{height: `${(100 * Math.max(column.value, 0)) / maxValue}%`}}
            />
          </Pressable>
        ))}
      </View>
      <View aria-hidden className="flex-row justify-between gap-2">
        {axisColumns.map(column => (
          <Text key={column?.key} variant="caption" className={hasAllLabels ? 'flex-1 text-center' : ''}>
            {column?.label}
          </Text>
        ))}
      </View>
    </View>
  );
}
