import { createStore, type StoreApi } from 'zustand/vanilla';

interface DialogRequest<Input, Result> {
  input: Input;
  /** Closes the dialog and resolves the promise of `presentDialog` with `result`. */
  resolve: (result: Result) => void;
}

interface DialogChannel<Input, Result> {
  /** Holds the request of the open dialog, or null. */
  requestStore: StoreApi<DialogRequest<Input, Result> | null>;
  presentDialog: (input: Input) => Promise<Result>;
  /** Resolves the open request, if any, with `cancelResult`. */
  cancelDialog: () => void;
}

/**
 * Connects a caller outside React, such as a port, to the component that renders a dialog. A new
 * request resolves an open one with `cancelResult`.
 */
export function createDialogChannel<Input, Result>(
  cancelResult: Result,
): DialogChannel<Input, Result> {
  const requestStore = createStore<DialogRequest<Input, Result> | null>(() => null);

  function cancelDialog(): void {
    requestStore.getState()?.resolve(cancelResult);
  }

  function presentDialog(input: Input): Promise<Result> {
    cancelDialog();
    return new Promise((resolvePromise) => {
      const resolve = (result: Result): void => {
        requestStore.setState(null, true);
        resolvePromise(result);
      };
      requestStore.setState({ input, resolve }, true);
    });
  }

  return { requestStore, presentDialog, cancelDialog };
}
