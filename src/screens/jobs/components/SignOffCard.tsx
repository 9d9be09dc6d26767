import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {signOffJob} from '../../../features/appointments/commands';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {Appointment, Signature} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {SignatureSheet} from '../../shared/SignatureSheet';
import {SignatureView} from '../../shared/SignatureView';
import {useScheduleFormatters} from '../useScheduleFormatters';

export function SignOffCard({job}: {job: Appointment}) {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  const {formatDayAndTime} = useScheduleFormatters(job.locationId);
  const signatureSheet = useDisclosure();
  const {signOff} = job;

  async function saveSignature(signature: Signature): Promise<void> {
    if (await submitCommand(signOffJob({appointmentId: job.id, signature}), t('jobs.signOff.saved'))) {
      signatureSheet.close();
    }
  }

  return (
    <SectionCard
      title={t('jobs.signOff.title')}
      action={signOff && <Badge tone="success" icon="check" label={t('jobs.signOff.signed')} />}>
      <View className="gap-3 px-4 pb-4">
        {signOff ? (
          <>
            <SignatureView signature={signOff.signature} />
            <Text variant="caption">{joinDetails(signOff.signature.signerName, formatDayAndTime(signOff.at))}</Text>
          </>
        ) : (
          <>
            <Text color="secondary">{t('jobs.signOff.hint')}</Text>
            <Button variant="tinted" icon="draw" label={t('jobs.signOff.action')} onPress={signatureSheet.open} />
          </>
        )}
      </View>
      {signatureSheet.isOpen && (
        <SignatureSheet
          title={t('jobs.signOff.title')}
          signerName={job.customerName}
          confirmLabel={t('jobs.signOff.confirm')}
          onSign={saveSignature}
          onClose={signatureSheet.close}>
          <Text color="secondary">{t('jobs.signOff.statement')}</Text>
        </SignatureSheet>
      )}
    </SectionCard>
  );
}
