import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {MenuSheet} from '../../../components/MenuSheet';
import {formatDateRange, PERIOD_PRESETS} from '../../../features/reports/periods';
import {selectAssignedLocations, selectCurrentLocation} from '../../../features/session/selectors';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useAppSelector} from '../../../hooks/useStore';
import type {ReportFilters} from '../useReportFilters';
import {DateRangeSheet} from './DateRangeSheet';

export function FilterBar({filters, hasPeriod}: {filters: ReportFilters; hasPeriod: boolean}) {
  const {t} = useTranslation();
  const {period, setPeriod, isAllLocations, setIsAllLocations, query} = filters;
  const hasSeveralLocations = useAppSelector(selectAssignedLocations).length > 1;
  const currentLocation = useAppSelector(selectCurrentLocation);
  const locationMenu = useDisclosure();
  const periodMenu = useDisclosure();
  const rangeSheet = useDisclosure();
  const isPreset = typeof period === 'string';

  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {hasPeriod && (
        <Button
          variant="secondary"
          icon="calendar-range-outline"
          label={isPreset ? t(`reports.periods.${period}`) : formatDateRange(period)}
          onPress={periodMenu.open}
        />
      )}
      {hasSeveralLocations && (
        <Button
          variant="secondary"
          icon="map-marker-outline"
          label={t(isAllLocations ? 'reports.allLocations' : 'reports.thisLocation')}
          onPress={locationMenu.open}
        />
      )}
      {locationMenu.isOpen && (
        <MenuSheet
          title={t('reports.locations')}
          onClose={locationMenu.close}
          items={[
            {
              label: t('reports.thisLocation'),
              hint: currentLocation?.name,
              isSelected: !isAllLocations,
              onPress: () => setIsAllLocations(false),
            },
            {label: t('reports.allLocations'), isSelected: isAllLocations, onPress: () => setIsAllLocations(true)},
          ]}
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
