import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {ChipGroup} from '../../../components/Chips';
import {MenuSheet} from '../../../components/MenuSheet';
import {formatDateRange, PERIOD_PRESETS} from '../../../features/reports/periods';
import {selectAssignedLocations} from '../../../features/session/selectors';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useAppSelector} from '../../../hooks/useStore';
import type {ReportFilters} from '../useReportFilters';
import {DateRangeSheet} from './DateRangeSheet';

export function FilterBar({filters, hasPeriod}: {filters: ReportFilters; hasPeriod: boolean}) {
  const {t} = useTranslation();
  const {period, setPeriod, isAllLocations, setIsAllLocations, query} = filters;
  const hasSeveralLocations = useAppSelector(selectAssignedLocations).length > 1;
  const periodMenu = useDisclosure();
  const rangeSheet = useDisclosure();
  const isPreset = typeof period === 'string';

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      {hasPeriod && (
        <Button
          variant="secondary"
          icon="calendar-range-outline"
          label={isPreset ? t(`reports.periods.${period}`) : formatDateRange(period)}
          onPress={periodMenu.open}
        />
      )}
      {hasSeveralLocations && (
        <ChipGroup
          isWrapped
          options={[
            {value: false, label: t('reports.thisLocation')},
            {value: true, label: t('reports.allLocations')},
          ]}
          value={isAllLocations}
          onChange={setIsAllLocations}
        />
      )}
      {periodMenu.isOpen && (
        <MenuSheet
          title={t('reports.period')}
          onClose={periodMenu.close}
          items={[
            ...PERIOD_PRESETS.map(preset => ({
              label: t(`reports.periods.${preset}`),
              isSelected: preset === period,
              onPress: () => setPeriod(preset),
            })),
            {label: t('reports.customPeriod'), isSelected: !isPreset, onPress: rangeSheet.open},
          ]}
        />
      )}
      {rangeSheet.isOpen && <DateRangeSheet initialRange={query} onApply={setPeriod} onClose={rangeSheet.close} />}
    </View>
  );
}
