import i18next from 'i18next';
import * as yup from 'yup';
import {LIMITS} from '../../../server/src/domain/limits';
import {parseAccountLink} from '../../features/account/accountLink';
import {createNewPasswordSchema, createRequiredEmailSchema, createRequiredTextSchema} from '../../utils/validation';

export const acceptInviteSchema = yup.object({name: createRequiredTextSchema(), password: createNewPasswordSchema()});

export const forgotPasswordSchema = yup.object({email: createRequiredEmailSchema()});

export const resetPasswordSchema = yup.object({password: createNewPasswordSchema()});

export const pastedLinkSchema = yup.object({
  url: createRequiredTextSchema(LIMITS.textLength).test(
    'accountLink',
    () => i18next.t('account.pasteLink.invalid'),
    url => parseAccountLink(url) !== undefined,
  ),
});

export const profileNameSchema = yup.object({name: createRequiredTextSchema()});

export const changePasswordSchema = yup.object({
  currentPassword: yup.string().required(() => i18next.t('common.validation.required')),
  newPassword: createNewPasswordSchema(),
});
