import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {formatNumber} from '../../../../server/src/domain/formatting';
import {IconBox} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {IconName} from '../../../device/deviceServices';
import {useLayout} from '../../../hooks/useLayout';
import type {ImportResult} from '../../../services/api.generated';
import type {Tone} from '../../../theme/tones';

export const OUTCOMES = ['create', 'update', 'refused', 'unchanged'] as const;
export type Outcome = (typeof OUTCOMES)[number];

const STYLES: Record<Outcome, {icon: IconName; tone: Tone}> = {
  create: {icon: 'plus', tone: 'success'},
  update: {icon: 'pencil-outline', tone: 'info'},
  refused: {icon: 'alert-circle-outline', tone: 'danger'},
  unchanged: {icon: 'equal', tone: 'neutral'},
};

export function countOutcomes(result: ImportResult): Record<Outcome, number> {
  return {
    create: result.createdCount,
    update: result.updatedCount,
    refused: result.errorCount,
    unchanged: result.unchangedCount,
  };
}

interface OutcomeTilesProps {
  counts: Record<Outcome, number>;
  value: Outcome;
  onChange(outcome: Outcome): void;
}

export function OutcomeTiles({counts, value, onChange}: OutcomeTilesProps) {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  return (
    <View role="radiogroup" className={`flex-row ${isPhone ? 'flex-wrap gap-2' : 'gap-3'}`}>
      {OUTCOMES.map(outcome => {
        const label = t(`imports.outcomes.${outcome}`);
        const count = formatNumber(counts[outcome]);
        return (
          <Pressable
            key={outcome}
            role="radio"
            aria-label={`${label}: ${count}`}
            aria-checked={outcome === value}
            onPress={() => onChange(outcome)}
            className={`flex-row items-center gap-3 rounded-card border-2 bg-card px-3 active:opacity-70 ${isPhone ? 'grow basis-2/5 py-1.5' : 'flex-1 py-3'} ${outcome === value ? 'border-primary' : 'border-border'}`}>
            <IconBox
              name={STYLES[outcome].icon}
              tone={counts[outcome] > 0 ? STYLES[outcome].tone : 'neutral'}
              size={isPhone ? 32 : 40}
            />
            <View className="flex-1">
              <Text variant="label">{label}</Text>
              <Text variant="title" isTabular>
                {count}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
