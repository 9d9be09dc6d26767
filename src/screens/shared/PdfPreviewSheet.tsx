import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Sheet} from '../../components/Sheet';
import {RowSkeletons} from '../../components/Skeleton';
import {useToast} from '../../components/Toast';
import {useDevice} from '../../context/DeviceContext';

interface PdfPreviewSheetProps {
  /** Also the name of the shared file, such as "Quote Q-1001". */
  title: string;
  /** `undefined` while the caller is still loading what it needs. */
  html: string | undefined;
  onClose(): void;
}

/** The outcome for `html`. `uri` is null when rendering failed. */
interface RenderResult {
  html: string;
  uri: string | null;
}

export function PdfPreviewSheet({title, html, onClose}: PdfPreviewSheetProps) {
  const {t} = useTranslation();
  const {pdfRenderer, PdfView, shareSheet} = useDevice();
  const showToast = useToast();
  const [latestResult, setLatestResult] = useState<RenderResult>();
  const result = latestResult?.html === html ? latestResult : undefined;

  useEffect(() => {
    if (html === undefined || result) {
      return undefined;
    }
    let isCurrent = true;
    void pdfRenderer
      .createPdf(html)
      .catch(() => null)
      .then(uri => isCurrent && setLatestResult({html, uri}));
    return () => {
      isCurrent = false;
    };
  }, [pdfRenderer, html, result]);

  async function sharePdf(): Promise<void> {
    if (result?.uri) {
      const fileName = `${title.replace(/[\\/:*?"<>|]/g, '-')}.pdf`;
      await shareSheet
        .shareFile({uri: result.uri, fileName, mediaType: 'application/pdf', subject: title})
        .catch(() => showToast(t('pdf.shareFailed'), {tone: 'danger'}));
    }
  }

  return (
    <Sheet
      isFilled
      isWide
      title={title}
      onClose={onClose}
      footer={
        <Button
          isLarge
          icon="share-variant-outline"
          label={t('pdf.share')}
          isDisabled={!result?.uri}
          onPress={sharePdf}
          className="flex-1"
        />
      }>
      <View className="flex-1 overflow-hidden rounded-field border border-border">
        {!result ? (
          <RowSkeletons />
        ) : result.uri ? (
          <PdfView
            uri={result.uri}
            accessibilityLabel={t('pdf.preview', {title})}
            onError={() => setLatestResult({...result, uri: null})}
          />
        ) : (
          <EmptyState
            icon="file-alert-outline"
            tone="danger"
            title={t('pdf.failed.title')}
            hint={t('pdf.failed.hint')}
            action={{label: t('common.retry'), onPress: () => setLatestResult(undefined)}}
          />
        )}
      </View>
    </Sheet>
  );
}
