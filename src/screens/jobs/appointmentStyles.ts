import type {IconName} from '../../device/deviceServices';
import type {AppointmentStatus, AppointmentType} from '../../services/api.generated';
import type {Tone} from '../../theme/tones';

export const TYPE_STYLES: Record<AppointmentType, {icon: IconName; tone: Tone}> = {
  consultation: {icon: 'account-voice', tone: 'success'},
  measurement: {icon: 'ruler', tone: 'info'},
  installation: {icon: 'hammer-wrench', tone: 'primary'},
};

export const STATUS_TONES: Record<AppointmentStatus, Tone> = {
  scheduled: 'neutral',
  in_progress: 'primary',
  done: 'success',
  problem: 'danger',
  cancelled: 'neutral',
};
