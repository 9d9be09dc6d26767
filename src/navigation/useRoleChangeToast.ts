import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {Role} from '../../server/src/domain/permissions';
import {useToast} from '../components/Toast';

/** Explains why the tabs changed when `role` changes during a session. */
export function useRoleChangeToast(role: Role): void {
  const {t} = useTranslation();
  const showToast = useToast();
  const previousRole = useRef(role);
  useEffect(() => {
    if (role !== previousRole.current) {
      previousRole.current = role;
      showToast(t('navigation.roleChanged'), {tone: 'warning'});
    }
  }, [role, showToast, t]);
}
