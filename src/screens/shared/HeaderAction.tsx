import {Button, IconButton, type ButtonProps} from '../../components/Button';
import type {IconName} from '../../device/deviceServices';
import {useLayout} from '../../hooks/useLayout';

/** A screen's primary action. Phones show only its icon. */
export function HeaderAction(props: ButtonProps & {icon: IconName}) {
  const {isPhone} = useLayout();
  return isPhone ? <IconButton variant="primary" {...props} /> : <Button {...props} />;
}
