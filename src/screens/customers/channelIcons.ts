import type {IconName} from '../../device/deviceServices';
import type {CommEntry} from '../../services/api.generated';

export const CHANNEL_ICONS: Record<CommEntry['channel'], IconName> = {
  note: 'note-text-outline',
  call: 'phone-outline',
  sms: 'message-text-outline',
  email: 'email-outline',
};
