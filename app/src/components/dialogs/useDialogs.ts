import { createContext, useContext } from 'react';

import type { IconName } from '../basics/Icon';
import type { Action } from '../controls/Button';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface PromptOptions extends ConfirmOptions {
  /** The field's label; the title by default. */
  label?: string;
  initialValue?: string;
  placeholder?: string;
  keyboard?: 'text' | 'email' | 'decimal' | 'numeric' | 'tel' | 'url';
  secure?: boolean;
  maxLength?: number;
  /** A message here keeps the dialog open. */
  validate?: (text: string) => string | undefined;
}

export interface ChooseOptions<Id extends string = string> {
  title: string;
  message?: string;
  options: readonly {
    id: Id;
    title: string;
    subtitle?: string;
    icon?: IconName;
    destructive?: boolean;
  }[];
}

export interface ToastOptions {
  message: string;
  action?: Action;
}

export interface Dialogs {
  confirm(options: ConfirmOptions): Promise<boolean>;
  prompt(options: PromptOptions): Promise<string | null>;
  choose<Id extends string>(options: ChooseOptions<Id>): Promise<Id | null>;
  toast(options: ToastOptions): void;
}

export const DialogsContext = createContext<Dialogs | null>(null);

/** The object and its functions never change, so effects may depend on them. */
export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogsContext);
  if (!dialogs) throw new Error('useDialogs needs a KitProvider above it.');
  return dialogs;
}
