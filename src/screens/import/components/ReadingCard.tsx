import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ImportEncoding} from '../../../../server/src/domain/imports';
import {Button} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {MenuSheet} from '../../../components/MenuSheet';
import {Text} from '../../../components/Text';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {ImportTextReading} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';

interface ReadingCardProps {
  /** The one in use comes first. */
  readings: ImportTextReading[];
  onChange(encoding: ImportEncoding): void;
}

/** Shows how a file that does not state its encoding was read, in the file's own words. */
export function ReadingCard({readings, onChange}: ReadingCardProps) {
  const {t} = useTranslation();
  const menu = useDisclosure();
  return (
    <SectionCard
      title={t('imports.reading.title')}
      action={<Button variant="link" label={t('imports.reading.fix')} onPress={menu.open} />}>
      <View className="gap-3 px-4 pb-4">
        <View className="flex-row flex-wrap gap-2">
          {readings[0]?.words.map((word, index) => (
            <View key={index} className="rounded-field bg-warning-tint px-3 py-1.5">
              <Text variant="heading">{word}</Text>
            </View>
          ))}
        </View>
        <Text variant="caption">{t('imports.reading.hint')}</Text>
      </View>
      {menu.isOpen && (
        <MenuSheet
          title={t('imports.reading.choose')}
          onClose={menu.close}
          items={readings.map(({encoding, words}, index) => ({
            label: joinDetails(...words),
            hint: t(`imports.encodings.${encoding}`),
            isSelected: index === 0,
            onPress: () => onChange(encoding),
          }))}
        />
      )}
    </SectionCard>
  );
}
