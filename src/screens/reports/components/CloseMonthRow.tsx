import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {ConfirmSheet} from '../../../components/Sheet';
import {useToast} from '../../../components/Toast';
import {selectIsOffline} from '../../../features/records/selectors';
import {formatCalendarDate, formatMonthName, getDateRange} from '../../../features/reports/periods';
import {useRunAction} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useLayout} from '../../../hooks/useLayout';
import {useAppSelector} from '../../../hooks/useStore';
import {useToday} from '../../../hooks/useToday';
import {useClosePeriodMutation, useGetPeriodClosingQuery} from '../../../services/api.generated';

/** Offers to close the last month, or says that it is closed. */
export function CloseMonthRow() {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const showToast = useToast();
  const runAction = useRunAction();
  const confirmation = useDisclosure();
  const isOffline = useAppSelector(selectIsOffline);
  const {data: closing, refetch} = useGetPeriodClosingQuery(undefined, {skip: isOffline});
  const [closePeriod] = useClosePeriodMutation();
  const monthEnd = getDateRange('lastMonth', useToday()).to;
  const names = {month: formatMonthName(monthEnd), date: formatCalendarDate(monthEnd)};
  const isClosed = (closing?.closedThrough ?? '') >= monthEnd;
  const state = isClosed ? 'closed' : 'open';

  async function closeMonth(): Promise<void> {
    await closePeriod({closePeriodInput: {closedThrough: monthEnd}}).unwrap();
    await refetch();
    confirmation.close();
    showToast(t('reports.closing.closed.title', names));
  }

  if (!closing) {
    return null;
  }
  return (
    <>
      <ListRow
        title={t(`reports.closing.${state}.title`, names)}
        subtitle={t(`reports.closing.${state}.hint`, names)}
        leading={!isPhone && <IconBox name={isClosed ? 'lock-outline' : 'lock-open-variant-outline'} />}
        trailing={
          !isClosed && (
            <Button
              variant="secondary"
              label={t('reports.closing.action')}
              isDisabled={isOffline}
              onPress={confirmation.open}
            />
          )
        }
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t('reports.closing.confirmTitle', names)}
          message={t('reports.closing.confirmMessage', names)}
          confirmLabel={t('reports.closing.confirm', names)}
          onConfirm={() => runAction(closeMonth)}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
