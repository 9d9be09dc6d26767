import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, type ButtonProps} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {useLayout} from '../../../hooks/useLayout';
import {OnlineOnly} from '../../shared/OnlineOnly';

interface StepButtonsProps {
  back: ButtonProps;
  next: ButtonProps;
  /** Disables `next` and is shown above it. */
  disabledReason?: string;
}

export function StepButtons({back, next, disabledReason}: StepButtonsProps) {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  return (
    <OnlineOnly reason={t('imports.offline')}>
      {isOffline => (
        <>
          {disabledReason && <Notice tone="warning" message={disabledReason} />}
          <View className="flex-row justify-end gap-2">
            <Button isLarge variant="secondary" isDisabled={next.isBusy} {...back} />
            <Button
              isLarge
              isDisabled={isOffline || disabledReason !== undefined}
              className={isPhone ? 'flex-1' : 'min-w-56'}
              {...next}
            />
          </View>
        </>
      )}
    </OnlineOnly>
  );
}
