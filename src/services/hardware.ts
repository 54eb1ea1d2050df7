import type { ComponentType } from 'react';
import type { TagConnection } from '@/domain/tags/chips/chip';

export type LockSupport = 'supported' | 'noPasscode' | 'noPasscodeFallback';

interface AuthenticationPrompt {
  message: string;
  cancelLabel: string;
  passcodeLabel: string;
}

export interface Biometrics {
  getLockSupport(): Promise<LockSupport>;
  /** Resolves to false if the user cancels. Rejects if the system aborts the prompt. */
  authenticate(prompt: AuthenticationPrompt): Promise<boolean>;
}

export interface CameraPreviewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame in which a code is visible. */
  onScan(text: string): void;
  onError(): void;
}

export interface Camera {
  hasPermission(): boolean;
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  hasTorch(): boolean;
  /** Fills its parent with the back camera's image. */
  Preview: ComponentType<CameraPreviewProps>;
}

export type NfcStatus = 'enabled' | 'disabled' | 'unsupported';

export interface Nfc {
  getStatus(): Promise<NfcStatus>;
  openSettings(): Promise<void>;
  /** Waits for a tag; iOS shows `prompt` meanwhile. Resolves to null if the wait is cancelled. */
  connect(prompt: string): Promise<TagConnection | null>;
  /** Cancels a pending `connect`, or releases the tag. iOS shows `errorMessage` if it is given. */
  disconnect(errorMessage?: string): Promise<void>;
}

/** The class names of the widget receivers in the Android project. */
export const WIDGET_NAMES = ['StatisticsWidget', 'OrdersWidget', 'PrintTimerWidget'] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

export interface WidgetRow {
  label: string;
  value: string;
  isAlert?: boolean;
  /** The deep link that a tap on this row opens. */
  url?: string;
}

export interface WidgetContent {
  title: string;
  rows: WidgetRow[];
  /** Shown if `rows` is empty. */
  emptyText: string;
  /** The deep link that a tap outside any linked row opens. */
  url: string;
}

export interface Widgets {
  /** Redraws the widgets on the home screen. `buildContent` is called only for those. */
  update(buildContent: (name: WidgetName) => WidgetContent): Promise<void>;
}

export type QuickActionId = 'calculation' | 'order' | 'scan';

export interface QuickActions {
  setActions(actions: readonly { id: QuickActionId; title: string }[]): void;
  /** Also reports the action that launched the app. Returns an unsubscribe function. */
  subscribe(listener: (id: string) => void): () => void;
}

export interface HardwareServices {
  biometrics?: Biometrics;
  camera?: Camera;
  nfc?: Nfc;
  widgets?: Widgets;
  quickActions?: QuickActions;
}
