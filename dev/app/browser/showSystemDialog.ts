interface SystemDialogContent {
  title: string;
  message: string;
  imageUris?: readonly string[];
  actions?: readonly string[];
}

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  children: Node[] = [],
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

/** Stands in for a sheet or screen of the operating system. Resolves to the chosen action. */
export function showSystemDialog({
  title,
  message,
  imageUris = [],
  actions = ['Close'],
}: SystemDialogContent): Promise<string> {
  const dialog = createElement('dialog', { className: 'system-dialog', ariaLabel: title }, [
    createElement('h2', { textContent: title }),
    ...imageUris.map(src => createElement('img', { src, alt: 'Shared image' })),
    createElement('p', { textContent: message }),
    createElement(
      'form',
      { method: 'dialog' },
      actions.map(value => createElement('button', { value, textContent: value })),
    ),
  ]);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}
