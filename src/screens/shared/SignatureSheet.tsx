import {yupResolver} from '@hookform/resolvers/yup';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import * as yup from 'yup';
import {hasSignatureStroke, type Signature} from '../../../server/src/domain/signature';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormFields';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {createRequiredTextSchema} from '../../utils/validation';
import {SignaturePad} from './SignaturePad';

const signerSchema = yup.object({signerName: createRequiredTextSchema()});

interface SignatureSheetProps {
  title: string;
  /** The initial value of the name field. */
  signerName: string;
  confirmLabel: string;
  /** What the signer agrees to, shown above the pad. */
  children?: ReactNode;
  /** The caller closes the sheet once the signature is stored. */
  onSign(signature: Signature): unknown;
  onClose(): void;
}

export function SignatureSheet({title, signerName, confirmLabel, children, onSign, onClose}: SignatureSheetProps) {
  const {t} = useTranslation();
  const [path, setPath] = useState('');
  const {control, handleSubmit, formState} = useForm({
    resolver: yupResolver(signerSchema),
    defaultValues: {signerName},
  });
  const isSigned = hasSignatureStroke(path);
  const isSignatureMissing = formState.isSubmitted && !isSigned;
  const submit = handleSubmit(values => isSigned && onSign({signerName: values.signerName, path}));

  return (
    <Sheet
      isWide
      title={title}
      isDirty={isSigned}
      onClose={onClose}
      footer={
        <Button
          isLarge
          icon="check"
          label={confirmLabel}
          isBusy={formState.isSubmitting}
          onPress={submit}
          className="flex-1"
        />
      }>
      {children}
      <FormTextField
        control={control}
        name="signerName"
        label={t('signature.name')}
        autoCapitalize="words"
        autoCorrect={false}
        onSubmit={submit}
      />
      <View className="gap-1">
        <View className="flex-row items-center justify-between">
          <Text variant="strong">{t('signature.signHere')}</Text>
          <Button variant="link" label={t('signature.clear')} onPress={() => setPath('')} className="min-w-11" />
        </View>
        <SignaturePad path={path} setPath={setPath} hasError={isSignatureMissing} />
        {isSignatureMissing && (
          <Text role="alert" variant="caption" color="danger">
            {t('signature.missing')}
          </Text>
        )}
      </View>
    </Sheet>
  );
}
