import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDisclosure} from '../hooks/useDisclosure';
import {useLayout} from '../hooks/useLayout';
import {ThemeScope} from '../theme/ThemeProvider';
import {Button, IconButton} from './Button';
import {Text} from './Text';
import {ToastHost} from './Toast';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** The buttons, kept in view below the content. Give each `className="flex-1"`. */
  footer?: ReactNode;
  /** Asks before closing. */
  isDirty?: boolean;
  /** Takes the full height and does not scroll, for content with its own list or gestures. */
  isFilled?: boolean;
  isWide?: boolean;
}

const styles = StyleSheet.create({fill: {flex: 1}});

/** A centered dialog on tablets and a bottom sheet on phones. Mount it to open it. A sheet over a sheet is its child. */
export function Sheet({title, onClose, children, footer, isDirty, isFilled, isWide}: SheetProps) {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const insets = useSafeAreaInsets();
  const discardPrompt = useDisclosure();
  const requestClose = isDirty ? discardPrompt.open : onClose;
  const shapeClassName = isPhone
    ? 'rounded-t-card'
    : `rounded-card border border-border ${isWide ? 'max-w-[820px]' : 'max-w-[520px]'}`;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={requestClose}>
      <GestureHandlerRootView style={styles.fill}>
        <ThemeScope>
          <Pressable aria-hidden tabIndex={-1} onPress={requestClose} className="absolute inset-0 bg-scrim" />
          <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.fill}>
            <View
              pointerEvents="box-none"
              className={`flex-1 items-center ${isPhone ? 'justify-end' : 'justify-center px-6 pb-6'}`}
              style={{paddingTop: insets.top + 24}}>
              <View
                className={`w-full shrink overflow-hidden bg-card ${isFilled ? 'grow' : ''} ${shapeClassName}`}
                style={{paddingBottom: isPhone ? insets.bottom : 0}}>
                <View className="flex-row items-center gap-2 py-3 pl-5 pr-2">
                  <Text role="heading" variant="title" numberOfLines={2} className="flex-1">
                    {title}
                  </Text>
                  <IconButton variant="plain" icon="close" label={t('common.close')} onPress={requestClose} />
                </View>
                {isFilled ? (
                  <View className="flex-1 gap-3 px-5 pb-5">{children}</View>
                ) : (
                  <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-5 pb-5">
                    {children}
                  </ScrollView>
                )}
                {footer && <View className="flex-row gap-2 border-t border-border px-5 py-4">{footer}</View>}
              </View>
            </View>
          </KeyboardAvoidingView>
          <ToastHost />
          {discardPrompt.isOpen && (
            <ConfirmSheet
              title={t('common.discard.title')}
              message={t('common.discard.message')}
              confirmLabel={t('common.discard.confirm')}
              cancelLabel={t('common.discard.cancel')}
              isDestructive
              onConfirm={onClose}
              onClose={discardPrompt.close}
            />
          )}
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): unknown;
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  const {t} = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            isLarge
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onClose}
            className="flex-1"
          />
          <Button
            isLarge
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
            className="flex-1"
          />
        </>
      }>
      <Text color="secondary">{message}</Text>
      {children}
    </Sheet>
  );
}
