import { createStore } from 'zustand';
import type { Strings } from '../localization/strings';

export type MessageName = keyof Strings['messages'];
type QuestionName = keyof Strings['questions'];

export type Dialog =
  | { kind: 'message'; name: MessageName }
  | { kind: 'question'; name: QuestionName; reply(confirmed: boolean): void };

interface DialogState {
  dialog: Dialog | null;
  tell(name: MessageName): void;
  confirm(name: QuestionName): Promise<boolean>;
  close(confirmed: boolean): void;
}

export const createDialogStore = () =>
  createStore<DialogState>((set, get) => {
    function show(dialog: Dialog) {
      get().close(false);
      set({ dialog });
    }

    return {
      dialog: null,
      tell: name => show({ kind: 'message', name }),
      confirm: name =>
        new Promise(reply => show({ kind: 'question', name, reply })),
      close(confirmed) {
        const { dialog } = get();
        set({ dialog: null });
        if (dialog?.kind === 'question') {
          dialog.reply(confirmed);
        }
      },
    };
  });

export type DialogStore = ReturnType<typeof createDialogStore>;
