import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuSheet} from '../../../components/MenuSheet';
import {selectVendors} from '../../../features/supply/selectors';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useAppSelector} from '../../../hooks/useStore';
import {VendorFormSheet} from './VendorFormSheet';

interface VendorPickerProps {
  vendorId: string | null;
  onChange(vendorId: string): void;
  /** Renders the control that opens the picker. */
  children(openPicker: () => void): ReactNode;
}

/** Lets the user choose a vendor or add a new one. */
export function VendorPicker({vendorId, onChange, children}: VendorPickerProps) {
  const {t} = useTranslation();
  const vendors = useAppSelector(selectVendors);
  const menu = useDisclosure();
  const vendorForm = useDisclosure();
  return (
    <>
      {children(menu.open)}
      {menu.isOpen && (
        <MenuSheet
          title={t('supply.purchaseOrder.chooseVendor')}
          onClose={menu.close}
          items={[
            {label: t('supply.vendor.new'), icon: 'plus', onPress: vendorForm.open},
            ...vendors.map(({id, name}) => ({label: name, isSelected: id === vendorId, onPress: () => onChange(id)})),
          ]}
        />
      )}
      {vendorForm.isOpen && <VendorFormSheet onCreated={onChange} onClose={vendorForm.close} />}
    </>
  );
}
