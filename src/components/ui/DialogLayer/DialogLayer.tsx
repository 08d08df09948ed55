import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useAppStore } from '../../../hooks/useRuntime';
import layout from '../../../styles/layout';
import { DialogBox } from './DialogBox';

/** Shows the dialog store's dialog over its children. */
export function DialogLayer({ children }: PropsWithChildren) {
  const dialog = useAppStore('dialogs', state => state.dialog);
  return (
    <>
      <View
        aria-hidden={dialog !== null}
        collapsable={false}
        style={layout.fill}
      >
        {children}
      </View>
      {dialog && <DialogBox key={dialog.name} dialog={dialog} />}
    </>
  );
}
