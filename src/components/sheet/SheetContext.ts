import { createContext, useContext, type ReactNode } from 'react';
import type { ButtonProps } from '../Button';
import type { IconType } from '../Icon';

/** A row of a menu. Choosing it closes the sheet. */
export type SheetOption = {
  label: string;
  onPress: () => unknown;
  key?: string;
  icon?: IconType;
  leading?: ReactNode;
  isDestructive?: boolean;
  isSelected?: boolean;
  /** Disables the option, and is shown below its label. */
  disabledReason?: string | undefined;
};

export type SheetRequest = {
  title: string;
  message?: string | undefined;
  content?: ReactNode;
  /** `false` entries are skipped, so that a caller can hide an option with `&&`. */
  options?: (SheetOption | false)[];
  /** The sheet closes when `onPress` ends, unless it gives `false` or shows another sheet. */
  buttons?: ButtonProps[];
  cancelLabel?: string;
};

export type SheetController = { show(request: SheetRequest): void; close(): void };

export const SheetContext = createContext<SheetController | null>(null);

export function useSheet(): SheetController {
  const controller = useContext(SheetContext);
  if (!controller) throw new Error('useSheet requires a SheetProvider.');
  return controller;
}
