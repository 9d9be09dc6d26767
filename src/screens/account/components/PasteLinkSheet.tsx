import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormFields';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {parseAccountLink} from '../../../features/account/accountLink';
import {setPendingAccountLink} from '../../../features/account/pendingAccountLink';
import {pastedLinkSchema} from '../schemas';

export function PasteLinkSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm({resolver: yupResolver(pastedLinkSchema), defaultValues: {url: ''}});
  const submit = handleSubmit(({url}) => setPendingAccountLink(parseAccountLink(url)));
  return (
    <Sheet
      title={t('account.invite.title')}
      onClose={onClose}
      footer={<Button isLarge label={t('account.pasteLink.continue')} onPress={submit} className="flex-1" />}>
      <Text color="secondary">{t('account.pasteLink.hint')}</Text>
      <FormTextField
        control={control}
        name="url"
        label={t('account.pasteLink.label')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmit={submit}
      />
    </Sheet>
  );
}
