import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {useToast} from '../../components/Toast';
import {useDevice} from '../../context/DeviceContext';
import {findProductByCode} from '../../features/catalog/search';
import {useRecords} from '../../features/records/hooks';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {Product} from '../../services/api.generated';

function ScanSheet({onScan, onClose}: {onScan(product: Product): void; onClose(): void}) {
  const {t} = useTranslation();
  const {Scanner} = useDevice();
  const products = useRecords('products');
  const [unknownCode, setUnknownCode] = useState<string>();
  // The camera reports a code on every frame until the sheet has closed.
  const hasScanned = useRef(false);

  function handleCode(code: string): void {
    const product = findProductByCode(products, code);
    if (!product) {
      setUnknownCode(code);
    } else if (!hasScanned.current) {
      hasScanned.current = true;
      onClose();
      onScan(product);
    }
  }

  return (
    <Sheet title={t('catalog.scan.title')} onClose={onClose}>
      <View className="h-72 overflow-hidden rounded-card bg-rail">
        <Scanner onScan={handleCode} />
      </View>
      {unknownCode ? (
        <Notice tone="warning" icon="alert-outline" message={t('catalog.scan.unknown', {code: unknownCode})} />
      ) : (
        <Notice icon="barcode-scan" message={t('catalog.scan.hint')} />
      )}
    </Sheet>
  );
}

export function ScanButton({onScan}: {onScan(product: Product): void}) {
  const {t} = useTranslation();
  const {permissions} = useDevice();
  const showToast = useToast();
  const sheet = useDisclosure();

  async function startScanning(): Promise<void> {
    if ((await permissions.requestPermission('camera')) === 'granted') {
      sheet.open();
    } else {
      showToast(t('catalog.scan.denied'), {tone: 'warning'});
    }
  }

  return (
    <>
      <IconButton icon="barcode-scan" label={t('catalog.scan.title')} onPress={startScanning} />
      {sheet.isOpen && <ScanSheet onScan={onScan} onClose={sheet.close} />}
    </>
  );
}
