/// <reference lib="dom" />
import type {
  Connectivity,
  DeviceCalendar,
  DeviceServices,
  PermissionName,
  PermissionResult,
  PushMessage,
  PushService,
  ShareSheet,
  Unsubscribe,
} from '../../src/device/deviceServices';
import {
  PreviewDateTimePicker,
  PreviewGlyph,
  PreviewGradient,
  PreviewPdfView,
  PreviewScanner,
} from './previewComponents';
import {previewDocumentPicker, previewImagePicker} from './previewPickers';
import {isDenied, readPreviewState, writePreviewState} from './previewState';
import {createIndexedDbFileStorage, createLocalStorage} from './previewStorage';

function subscribeToWindow<Detail>(eventName: string, listener: (detail: Detail) => void): Unsubscribe {
  const handleEvent = (event: Event) => listener((event as CustomEvent<Detail>).detail);
  window.addEventListener(eventName, handleEvent);
  return () => window.removeEventListener(eventName, handleEvent);
}

async function requestPermission(name: PermissionName): Promise<PermissionResult> {
  return isDenied(name) ? 'denied' : 'granted';
}

const connectivity: Connectivity = {
  subscribe(_serverUrl, listener) {
    const reportState = () => listener(navigator.onLine);
    const subscriptions = [subscribeToWindow('online', reportState), subscribeToWindow('offline', reportState)];
    reportState();
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  },
};

const shareSheet: ShareSheet = {
  async shareFile({uri, fileName, subject, message}) {
    writePreviewState('sharedItems', [...readPreviewState('sharedItems'), {fileName, subject, message}]);
    Object.assign(document.createElement('a'), {href: uri, download: fileName}).click();
    return 'shared';
  },
  async shareText(text) {
    if (readPreviewState('cancelsSharing')) {
      return 'cancelled';
    }
    writePreviewState('sharedItems', [...readPreviewState('sharedItems'), text]);
    return 'shared';
  },
};

function readCalendarEvents() {
  if (isDenied('calendar')) {
    throw new Error('The calendar permission is denied');
  }
  return {...readPreviewState('calendarEvents')};
}

const calendar: DeviceCalendar = {
  async saveEvent(event, eventId) {
    const events = readCalendarEvents();
    const savedId = eventId && eventId in events ? eventId : crypto.randomUUID();
    writePreviewState('calendarEvents', {...events, [savedId]: event});
    return savedId;
  },
  async removeEvent(eventId) {
    const events = readCalendarEvents();
    delete events[eventId];
    writePreviewState('calendarEvents', events);
  },
};

/** Script a message with `dispatchEvent(new CustomEvent('preview.pushMessage', {detail: {id, title, body}}))`. */
const pushService: PushService = {
  register: () => requestPermission('notifications'),
  onMessage: listener => subscribeToWindow<PushMessage>('preview.pushMessage', listener),
  onOpen: listener => subscribeToWindow<string>('preview.openNotification', listener),
  showLocal: async message => writePreviewState('notifications', [...readPreviewState('notifications'), message]),
  setReminders: async reminders => writePreviewState('reminders', reminders),
};

export function createPreviewDevice(serverUrl: string): DeviceServices {
  return {
    defaultServerUrl: serverUrl,
    deviceName: 'Browser preview',
    secureStorage: createLocalStorage('secure.'),
    keyValueStorage: createLocalStorage('storage.'),
    fileStorage: createIndexedDbFileStorage(),
    connectivity,
    permissions: {requestPermission},
    imagePicker: previewImagePicker,
    documentPicker: previewDocumentPicker,
    // A browser cannot render a PDF file from script, so the preview shows the HTML itself.
    pdfRenderer: {createPdf: async html => URL.createObjectURL(new Blob([html], {type: 'text/html;charset=utf-8'}))},
    shareSheet,
    calendar,
    pushService,
    crashReporter: {recordError: error => console.error(error), setUserId() {}},
    splashScreen: {hide: async () => {}},
    Glyph: PreviewGlyph,
    Gradient: PreviewGradient,
    Scanner: PreviewScanner,
    PdfView: PreviewPdfView,
    DateTimePicker: PreviewDateTimePicker,
  };
}
