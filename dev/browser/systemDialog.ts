export function getSystemDialog(
  id: 'media-picker' | 'permission-settings',
): HTMLDialogElement {
  return document.getElementById(id) as HTMLDialogElement;
}

/** Resolves to the value of the button that closed `dialog`. */
export function showSystemDialog(dialog: HTMLDialogElement): Promise<string> {
  // A modal dialog would cover the whole window instead of the phone's display.
  dialog.show();
  return new Promise(resolve => {
    dialog.onclose = () => resolve(dialog.returnValue);
  });
}
