import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {DateTimeField} from '../../../components/DateTimeField';
import {Sheet} from '../../../components/Sheet';
import type {DateRange} from '../../../features/reports/periods';

interface DateRangeSheetProps {
  initialRange: DateRange;
  onApply(range: DateRange): void;
  onClose(): void;
}

export function DateRangeSheet({initialRange, onApply, onClose}: DateRangeSheetProps) {
  const {t} = useTranslation();
  const [from, setFrom] = useState(initialRange.from);
  const [to, setTo] = useState(initialRange.to);
  const isReversed = from > to;

  function applyRange(): void {
    onApply({from, to});
    onClose();
  }

  return (
    <Sheet
      title={t('reports.customPeriod')}
      onClose={onClose}
      footer={
        <Button
          isLarge
          label={t('reports.applyPeriod')}
          isDisabled={isReversed}
          onPress={applyRange}
          className="flex-1"
        />
      }>
      <DateTimeField label={t('reports.from')} mode="date" value={from} onChange={setFrom} />
      <DateTimeField
        label={t('reports.to')}
        mode="date"
        value={to}
        onChange={setTo}
        error={isReversed ? t('reports.reversedPeriod') : undefined}
      />
    </Sheet>
  );
}
