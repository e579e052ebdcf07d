import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import {
  DialogContext,
  type ConfirmOptions,
  type Dialogs,
  type MenuOptions,
} from '../../context/DialogContext';
import { BottomSheet } from './BottomSheet';
import { RowGroup } from './Card';
import { ConfirmDialog } from './ConfirmDialog';
import { ListRow } from './ListRow';

type DialogRequest =
  | { kind: 'confirm'; options: ConfirmOptions; resolve(isConfirmed: boolean): void }
  | { kind: 'menu'; options: MenuOptions };

interface DialogState {
  request: DialogRequest;
  /** Set while the dialog closes: the callback to run once it has closed. */
  outcome?: () => void;
}

export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  const [state, setState] = useState<DialogState | null>(null);

  const dialogs = useMemo((): Dialogs => {
    function openDialog(request: DialogRequest): void {
      Keyboard.dismiss();
      setState({ request });
    }
    return {
      confirm: options => new Promise(resolve => openDialog({ kind: 'confirm', options, resolve })),
      showMenu: options => openDialog({ kind: 'menu', options }),
    };
  }, []);

  function renderDialog({ request, outcome }: DialogState): ReactElement {
    const closeWith = (callback: () => void): void =>
      setState({ request, outcome: outcome ?? callback });
    const overlayProps = {
      isVisible: outcome === undefined,
      onClosed: () => {
        setState(null);
        outcome?.();
      },
    };

    return request.kind === 'confirm' ? (
      <ConfirmDialog
        {...request.options}
        {...overlayProps}
        onConfirm={() => closeWith(() => request.resolve(true))}
        onRequestClose={() => closeWith(() => request.resolve(false))}
      />
    ) : (
      <BottomSheet
        {...overlayProps}
        title={request.options.title}
        onRequestClose={() => closeWith(() => undefined)}
      >
        <RowGroup>
          {request.options.actions.map(({ label, onPress, ...rowProps }, index) => (
            <ListRow
              key={index}
              {...rowProps}
              title={label}
              trailing={null}
              onPress={() => closeWith(onPress)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    );
  }

  return (
    <DialogContext value={dialogs}>
      {children}
      {state && renderDialog(state)}
    </DialogContext>
  );
}
