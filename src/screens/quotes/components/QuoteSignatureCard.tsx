import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {SectionCard} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import type {QuoteAcceptance} from '../../../services/api.generated';
import {SignatureView} from '../../shared/SignatureView';

export function QuoteSignatureCard({acceptance: {signature, method, at}}: {acceptance: NonNullable<QuoteAcceptance>}) {
  const {t} = useTranslation();
  const {formatDayAndTime} = useFormatters();
  return (
    <SectionCard
      title={t('quotes.signature.title')}
      action={<Badge tone="success" icon="check" label={t('quotes.status.accepted')} />}>
      <View className="gap-1 px-4 pb-4">
        <SignatureView signature={signature} />
        <Text variant="caption">
          {t(`quotes.signature.${method}`, {name: signature.signerName, time: formatDayAndTime(at)})}
        </Text>
      </View>
    </SectionCard>
  );
}
