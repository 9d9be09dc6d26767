import {createElement} from 'react';

import type {
  CalendarEvent,
  DeviceServices,
  PermissionName,
  PermissionResult,
  PickDocumentResult,
  PickImagesResult,
  PushMessage,
  Reminder,
  SharedFile,
  SharedText,
} from '../../src/device/deviceServices';
import {createEmitter} from './emitter';
import {createMemoryFileStorage, createMemoryKeyValueStorage} from './memoryStorage';

/** What a test arranges on the device, and what the app did to it. */
export interface MemoryDeviceState {
  deniedPermissions: Set<PermissionName>;
  pickImagesResult: PickImagesResult;
  pickDocumentResult: PickDocumentResult;
  sharedItems: (SharedFile | SharedText)[];
  calendarEvents: Map<string, CalendarEvent>;
  notifications: PushMessage[];
  reminders: Reminder[];
  recordedErrors: unknown[];
  crashReportUserId: string | null;
}

export interface MemoryDevice extends DeviceServices {
  state: MemoryDeviceState;
  setConnected(isConnected: boolean): void;
  emitPushMessage(message: PushMessage): void;
  openNotification(link: string): void;
}

/** Components render host elements by name, so this module loads in Node without react-native. */
export function createMemoryDevice(serverUrl: string): MemoryDevice {
  const state: MemoryDeviceState = {
    deniedPermissions: new Set(),
    pickImagesResult: {status: 'cancelled'},
    pickDocumentResult: {status: 'cancelled'},
    sharedItems: [],
    calendarEvents: new Map(),
    notifications: [],
    reminders: [],
    recordedErrors: [],
    crashReportUserId: null,
  };
  const connectionChanges = createEmitter<boolean>();
  const pushMessages = createEmitter<PushMessage>();
  const openedLinks = createEmitter<string>();
  let isCurrentlyConnected = true;
  let createdEventCount = 0;

  async function requestPermission(name: PermissionName): Promise<PermissionResult> {
    return state.deniedPermissions.has(name) ? 'denied' : 'granted';
  }

  async function shareItem(item: SharedFile | SharedText) {
    state.sharedItems.push(item);
    return 'shared' as const;
  }

  return {
    state,
    setConnected(isConnected) {
      isCurrentlyConnected = isConnected;
      connectionChanges.emit(isConnected);
    },
    emitPushMessage: pushMessages.emit,
    openNotification: openedLinks.emit,
    defaultServerUrl: serverUrl,
    deviceName: 'Test tablet',
    secureStorage: createMemoryKeyValueStorage(),
    keyValueStorage: createMemoryKeyValueStorage(),
    fileStorage: createMemoryFileStorage(),
    connectivity: {
      subscribe(_serverUrl, listener) {
        listener(isCurrentlyConnected);
        return connectionChanges.subscribe(listener);
      },
    },
    permissions: {requestPermission},
    imagePicker: {pickImages: async () => state.pickImagesResult},
    documentPicker: {pickSpreadsheet: async () => state.pickDocumentResult},
    pdfRenderer: {createPdf: async html => `data:text/html;base64,${Buffer.from(html).toString('base64')}`},
    shareSheet: {shareFile: shareItem, shareText: shareItem},
    calendar: {
      async saveEvent(event, eventId) {
        const savedId = eventId && state.calendarEvents.has(eventId) ? eventId : `event-${++createdEventCount}`;
        state.calendarEvents.set(savedId, event);
        return savedId;
      },
      async removeEvent(eventId) {
        state.calendarEvents.delete(eventId);
      },
    },
    pushService: {
      register: () => requestPermission('notifications'),
      onMessage: pushMessages.subscribe,
      onOpen: openedLinks.subscribe,
      async showLocal(message) {
        state.notifications.push(message);
      },
      async setReminders(reminders) {
        state.reminders = reminders;
      },
    },
    crashReporter: {
      recordError: error => state.recordedErrors.push(error),
      setUserId(userId) {
        state.crashReportUserId = userId;
      },
    },
    splashScreen: {hide: async () => {}},
    Glyph: () => null,
    Gradient: ({style, children}) => createElement('View', {style}, children),
    Scanner: ({onScan}) => createElement('TextInput', {accessibilityLabel: 'Scanned code', onChangeText: onScan}),
    PdfView: ({accessibilityLabel}) => createElement('View', {accessibilityLabel}),
    DateTimePicker: ({value, onChange, accessibilityLabel}) =>
      createElement('TextInput', {value, accessibilityLabel, onChangeText: onChange}),
  };
}
