import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatNumber} from '../../../../server/src/domain/formatting';
import {Button} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {useLayout} from '../../../hooks/useLayout';
import type {Business} from '../../../services/api.generated';
import {BrandingCard} from './BrandingCard';
import {QuoteDefaultsSheet} from './QuoteDefaultsSheet';
import {WastePresetsSheet} from './WastePresetsSheet';

function FigureTile({label, value}: {label: string; value: string}) {
  const {isPhone} = useLayout();
  const widthClassName = isPhone ? 'min-w-20' : 'basis-40';
  return (
    <View className={`shrink grow justify-between gap-1 rounded-field bg-muted p-3 ${widthClassName}`}>
      <Text variant="label">{label}</Text>
      <Text variant="title" isTabular>
        {value}
      </Text>
    </View>
  );
}

export function BusinessPane({business}: {business: Business}) {
  const {t} = useTranslation();
  const [openSheet, setOpenSheet] = useState<'quotes' | 'waste'>();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <>
      <BrandingCard business={business} />
      <SectionCard
        title={t('settings.quotes.title')}
        action={<Button variant="link" label={t('settings.quotes.edit')} onPress={() => setOpenSheet('quotes')} />}>
        <View className="flex-row flex-wrap gap-3 px-4 pb-4">
          <FigureTile
            label={t('settings.quotes.expiry')}
            value={t('settings.quotes.dayCount', {count: business.quoteExpiryDays})}
          />
          <FigureTile label={t('settings.quotes.deposit')} value={`${formatNumber(business.depositPercent)}%`} />
          <FigureTile
            label={t('settings.quotes.paymentDue')}
            value={
              business.paymentTermsDays === 0
                ? t('settings.quotes.onReceipt')
                : t('settings.quotes.dayCount', {count: business.paymentTermsDays})
            }
          />
        </View>
        <ListRow title={t('settings.quotes.terms')} subtitle={business.terms || t('settings.notSet')} />
        <ListRow
          title={t('settings.quotes.paymentInstructions')}
          subtitle={business.paymentInstructions || t('settings.notSet')}
        />
      </SectionCard>
      <SectionCard
        title={t('settings.waste.title')}
        action={<Button variant="link" label={t('settings.waste.edit')} onPress={() => setOpenSheet('waste')} />}>
        <View className="flex-row flex-wrap gap-3 px-4 pb-4">
          {business.wastePresets.map((preset, index) => (
            <FigureTile key={index} label={preset.name} value={`${formatNumber(preset.percent)}%`} />
          ))}
          {business.wastePresets.length === 0 && <Text color="secondary">{t('settings.waste.hint')}</Text>}
        </View>
      </SectionCard>
      {openSheet === 'quotes' && <QuoteDefaultsSheet business={business} onClose={closeSheet} />}
      {openSheet === 'waste' && <WastePresetsSheet business={business} onClose={closeSheet} />}
    </>
  );
}
