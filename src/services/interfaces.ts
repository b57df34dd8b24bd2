import type {AxiosAdapter} from 'axios';
import type {ComponentType} from 'react';
import type {IsoDate, PaidTier} from '../domain/types';
import type {components} from './generated/api';

export type Receipt = components['schemas']['Receipt'];
export type PlatformCredential = components['schemas']['PlatformCredential'];
export type SessionTokens = components['schemas']['Session'];
export type Unsubscribe = () => void;

export interface StorePlan {
  tier: PaidTier;
  /** The monthly price as the store formats it, such as `£9.99`. */
  displayPrice: string;
}

export type PurchaseResult =
  | {status: 'purchased'; receipt: Receipt}
  /** `pending`: the store awaits approval or payment. `current()` returns the receipt later. */
  | {status: 'cancelled' | 'pending'};

/** Every method rejects when the store is unavailable or reports a failure. */
export interface Billing {
  /** The store's page for changing or cancelling a subscription. */
  managementUrl: string;
  getPlans(): Promise<StorePlan[]>;
  purchase(tier: PaidTier): Promise<PurchaseResult>;
  /** Synchronises with the store account, which may prompt the user, and returns its receipt. */
  restore(): Promise<Receipt | null>;
  /** Returns the receipt of the store account's active subscription without prompting. */
  current(): Promise<Receipt | null>;
}

export interface PlatformSignIn {
  provider: PlatformCredential['provider'];
  /** Resolves to `null` when the user cancels. */
  requestCredential(): Promise<PlatformCredential | null>;
}

export interface TokenStorage {
  readTokens(): Promise<SessionTokens | null>;
  writeTokens(tokens: SessionTokens): Promise<void>;
  clearTokens(): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  fireAt: Date;
}

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Cancels every scheduled notification, then schedules `notifications`. */
  replaceNotifications(notifications: ScheduledNotification[]): Promise<void>;
  /** Also calls `listener` for a press that launched the app. */
  subscribeToPresses(listener: () => void): Unsubscribe;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Haptics {
  trigger(feedback: 'selection' | 'success' | 'error'): void;
}

export interface ExportedFile {
  fileName: string;
  mimeType: 'application/json' | 'text/csv';
  content: string;
}

export interface FileExporter {
  /** Writes `file` as UTF-8 and opens the share sheet. Dismissing the sheet is not an error. */
  shareFile(file: ExportedFile): Promise<void>;
}

export interface PickedFile {
  fileName: string;
  byteCount: number;
  /** Decodes the file as UTF-8. Invalid bytes either reject or become U+FFFD. */
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface MapPin {
  id: string;
  lat: number;
  lng: number;
  /** The visible text, such as `+£520`. */
  label: string;
  accessibilityLabel: string;
  tone: 'positive' | 'negative';
}

export interface PropertyMapViewProps {
  pins: MapPin[];
  onPinPress(pinId: string): void;
  /** Called for a marker that stands for several pins, which overlap at the current zoom. */
  onClusterPress(pinIds: string[]): void;
  /** Called when the map cannot be shown: no access token, or the style failed to load. */
  onLoadError(): void;
}

/** Mounted while the user picks a date. Calls exactly one of the two callbacks. */
export interface DatePickerProps {
  title: string;
  initialDate: IsoDate;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  onConfirm(date: IsoDate): void;
  onCancel(): void;
}

export interface AppConfig {
  apiBaseUrl: string;
  appVersion: string;
  termsUrl: string;
  privacyUrl: string;
}

/** Everything that an entry point passes to `<App>`. */
export interface Services {
  config: AppConfig;
  getCurrentTime(): Date;
  /** Replaces axios's HTTP transport. */
  httpAdapter?: AxiosAdapter;
  billing: Billing;
  platformSignIn: PlatformSignIn;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  notificationScheduler: NotificationScheduler;
  networkMonitor: NetworkMonitor;
  haptics: Haptics;
  fileExporter: FileExporter;
  filePicker: FilePicker;
  PropertyMapView: ComponentType<PropertyMapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
