import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { createContext, type ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Hue } from '../../theme/colors';
import type { TextAction } from '../TextActionButton';

export interface OverlayEntry {
  id: string;
  /** Receives the transition progress: 0 when hidden, 1 when shown. */
  renderContent(progress: SharedValue<number>): ReactNode;
  /** A modal entry hides what is behind it from screen readers. */
  isModal: boolean;
  /** False during the exit transition. */
  isVisible: boolean;
}

export interface OverlayRegistry {
  showEntry(entry: Omit<OverlayEntry, 'isVisible'>): void;
  /** Starts the exit transition, after which the entry is removed. */
  hideEntry(id: string): void;
  removeEntry(id: string): void;
}

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  icon?: IconDefinition;
  hue?: Hue;
}

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'error' | 'info';
  action?: TextAction;
  /** Also clears the button of a card directly above the chat composer. */
  isRaised?: boolean;
}

export interface Tap {
  controlId: string;
  pageX: number;
  pageY: number;
}

export interface TapShield {
  recordTap(tap: Tap | null): void;
  /** Given `controlId`, does nothing unless the last tap was on that control. */
  coverLastTap(controlId?: string): void;
}

export type Confirm = (options: ConfirmOptions) => Promise<boolean>;
export type ShowToast = (options: ToastOptions) => void;

export const OverlayRegistryContext = createContext<OverlayRegistry | null>(null);
export const TapShieldContext = createContext<TapShield | null>(null);
export const ConfirmContext = createContext<Confirm | null>(null);
export const ToastContext = createContext<ShowToast | null>(null);
