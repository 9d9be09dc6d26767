/// <reference lib="dom" />
import type {CalendarEvent, PermissionName, PushMessage, Reminder} from '../../src/device/deviceServices';

/** Each field is a JSON value in localStorage under `preview.<field>`, for developers and browser tests. */
export interface PreviewState {
  deniedPermissions: (PermissionName | 'library')[];
  sharedItems: {subject?: string; message?: string; fileName?: string}[];
  /** The user closes every share sheet without sharing. */
  cancelsSharing: boolean;
  calendarEvents: Record<string, CalendarEvent>;
  notifications: PushMessage[];
  reminders: Reminder[];
}

const INITIAL_STATE: PreviewState = {
  deniedPermissions: [],
  sharedItems: [],
  cancelsSharing: false,
  calendarEvents: {},
  notifications: [],
  reminders: [],
};

export function readPreviewState<Field extends keyof PreviewState>(field: Field): PreviewState[Field] {
  const json = localStorage.getItem(`preview.${field}`);
  return json === null ? INITIAL_STATE[field] : JSON.parse(json);
}

export function writePreviewState<Field extends keyof PreviewState>(field: Field, value: PreviewState[Field]): void {
  localStorage.setItem(`preview.${field}`, JSON.stringify(value));
}

export function isDenied(name: PermissionName | 'library'): boolean {
  return readPreviewState('deniedPermissions').includes(name);
}
