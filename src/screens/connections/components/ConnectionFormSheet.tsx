import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../../components/FormFields';
import {Sheet} from '../../../components/Sheet';
import {useToast} from '../../../components/Toast';
import {useAction} from '../../../hooks/useAction';
import {useSaveIntegrationMutation, type Integration, type SavedIntegration} from '../../../services/api.generated';
import {getProblem} from '../../../services/requestError';
import {OnlineSubmitButton} from '../../shared/OnlineSubmitButton';
import {createConnectionSchema} from '../schemas';

interface ConnectionFormSheetProps {
  integration: Integration;
  onSaved(integration: SavedIntegration): void;
  onClose(): void;
}

export function ConnectionFormSheet({integration, onSaved, onClose}: ConnectionFormSheetProps) {
  const {t} = useTranslation();
  const showToast = useToast();
  const {runAction, isRunning} = useAction();
  const [saveIntegration] = useSaveIntegrationMutation();
  const {control, handleSubmit, formState, setError} = useForm({
    resolver: yupResolver(createConnectionSchema(integration)),
    defaultValues: {url: integration.url ?? '', apiKey: ''},
  });
  const {kind} = integration;
  const isPayment = kind === 'payment';
  const isNew = integration.status === 'off';

  /** Rethrows an error that belongs to no field. */
  function showFieldError(error: unknown): void {
    const {code, errors} = getProblem(error);
    if (errors?.url) {
      setError('url', {
        message: t(code === 'address_refused' ? 'connections.errors.address_refused' : 'connections.form.invalidUrl'),
      });
    } else if (code === 'api_key_required') {
      setError('apiKey', {message: t('connections.form.keyRequired')});
    } else {
      throw error;
    }
  }

  async function saveConnection({url, apiKey}: {url: string; apiKey: string}): Promise<void> {
    const saveIntegrationInput = {url: url || null, apiKey: apiKey || undefined, keepSecret: !isNew};
    onSaved(await saveIntegration({kind, saveIntegrationInput}).unwrap());
    onClose();
    showToast(t('connections.form.saved'));
  }

  const submit = handleSubmit(values => runAction(() => saveConnection(values).catch(showFieldError)));

  return (
    <Sheet
      title={t(`connections.kinds.${kind}.title`)}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={
        <OnlineSubmitButton
          offlineReason={t('connections.offlineActions')}
          label={t(isNew ? 'connections.connect' : 'common.save')}
          isBusy={isRunning}

          onPress={submit}
        />
      }>
      <FormTextField
        control={control}
        name="url"
        label={t('connections.address')}
        hint={t(isPayment ? 'connections.form.checkoutHint' : 'connections.form.urlHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmit={isPayment ? submit : undefined}
      />
      {!isPayment && (
        <FormTextField
          control={control}
          name="apiKey"
          label={t('connections.form.apiKey')}
          hint={t(isNew ? 'connections.form.keyHint' : 'connections.form.keepKeyHint')}
          secureTextEntry
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmit={submit}
        />
      )}
    </Sheet>
  );
}
