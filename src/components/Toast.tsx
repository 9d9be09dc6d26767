import {createContext, useCallback, useContext, useEffect, useId, useMemo, useState, type ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {IconName} from '../device/deviceServices';
import {useLayout} from '../hooks/useLayout';
import {useRequiredContext} from '../hooks/useRequiredContext';
import {Button} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

interface ToastOptions {
  tone?: 'success' | 'warning' | 'danger';
  action?: {label: string; onPress(): unknown};
}

interface ToastState {
  toast: (ToastOptions & {message: string}) | null;
  topHostId: string | undefined;
  registerHost(hostId: string): () => void;
  dismissToast(): void;
}

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
const APPEARANCES: Record<NonNullable<ToastOptions['tone']>, {icon: IconName; className: string}> = {
  success: {icon: 'check-circle-outline', className: 'border-success bg-success-tint'},
  warning: {icon: 'alert-outline', className: 'border-warning bg-warning-tint'},
  danger: {icon: 'alert-circle-outline', className: 'border-danger bg-danger-tint'},
};

const ShowToastContext = createContext<(message: string, options?: ToastOptions) => void>(() => undefined);
const ToastStateContext = createContext<ToastState | null>(null);

export function useToast() {
  return useContext(ShowToastContext);
}

/** Displays the toast when it is the last host to mount. A `Modal` covers the root's host, so each sheet has its own. */
export function ToastHost() {
  const {toast, topHostId, registerHost, dismissToast} = useRequiredContext(ToastStateContext, 'ToastStateContext');
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const {hasTwoPanes, isPhone} = useLayout();
  useEffect(() => registerHost(hostId), [hostId, registerHost]);
  if (!toast || hostId !== topHostId) {
    return null;
  }
  const {message, tone = 'success', action} = toast;
  return (
    <View
      pointerEvents={action ? 'box-none' : 'none'}
      className={`absolute ${hasTwoPanes ? 'w-[340px] items-start' : isPhone ? 'left-3 right-3' : 'left-4 right-4 items-center'}`}
      style={hasTwoPanes ? {bottom: insets.bottom + 28, left: insets.left + 104} : {top: insets.top + 12}}>
      <View
        role="status"
        className={`min-h-12 max-w-full flex-row items-center gap-2.5 rounded-button border px-4 shadow-lg ${APPEARANCES[tone].className}`}>
        <Icon name={APPEARANCES[tone].icon} color={tone} />
        <Text variant="strong" className="shrink py-3">
          {message}
        </Text>
        {action && (
          <Button
            variant="link"
            label={action.label}
            className="ml-2"
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

export function ToastProvider({children}: {children: ReactNode}) {
  const [toast, setToast] = useState<ToastState['toast']>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);

  const showToast = useCallback((message: string, options?: ToastOptions) => {
    setToast({message, ...options});
    AccessibilityInfo.announceForAccessibility(message);
  }, []);
  const registerHost = useCallback((hostId: string) => {
    setHostIds(ids => [...ids, hostId]);
    return () => setHostIds(ids => ids.filter(id => id !== hostId));
  }, []);
  useEffect(() => {
    const timer = toast
      ? setTimeout(() => setToast(null), toast.tone || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [toast]);
  const state = useMemo(
    () => ({toast, topHostId: hostIds.at(-1), registerHost, dismissToast: () => setToast(null)}),
    [toast, hostIds, registerHost],
  );

  return (
    <ShowToastContext.Provider value={showToast}>
      <ToastStateContext.Provider value={state}>
        {children}
        <ToastHost />
      </ToastStateContext.Provider>
    </ShowToastContext.Provider>
  );
}
