import {Button, type ButtonProps} from '../../components/Button';
import {OnlineOnly} from './OnlineOnly';

/** The footer of a sheet whose form needs the server. Offline it is disabled, below `offlineReason`. */
export function OnlineSubmitButton({offlineReason, ...buttonProps}: ButtonProps & {offlineReason: string}) {
  return (
    <OnlineOnly reason={offlineReason} className="flex-1">
      {isDisabled => <Button isLarge {...buttonProps} isDisabled={isDisabled} />}
    </OnlineOnly>
  );
}
