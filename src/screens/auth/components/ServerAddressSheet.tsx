import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormFields';
import {Sheet} from '../../../components/Sheet';
import {useSessionManager} from '../../../context/SessionContext';
import {useAction} from '../../../hooks/useAction';
import {serverAddressSchema} from '../schemas';

export function ServerAddressSheet({serverUrl, onClose}: {serverUrl: string; onClose(): void}) {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  const {runAction} = useAction();
  const {control, handleSubmit, formState} = useForm({
    resolver: yupResolver(serverAddressSchema),
    defaultValues: {serverUrl},
  });
  const save = handleSubmit(async values => {
    if (await runAction(() => sessionManager.changeServerUrl(values.serverUrl))) {
      onClose();
    }
  });
  return (
    <Sheet
      title={t('auth.server.title')}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={<Button isLarge label={t('common.save')} onPress={save} className="flex-1" />}>
      <FormTextField
        control={control}
        name="serverUrl"
        label={t('auth.server.label')}
        hint={t('auth.server.hint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmit={save}
      />
    </Sheet>
  );
}
