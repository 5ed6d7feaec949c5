/** What a widget, control, shortcut or link can ask the app to do. */
export type RequestedAction = 'save' | 'find';

const ACTION_LINK = /^baycrumb:\/{0,3}(save|find)\/*(?:[?#]|$)/;

export function linkTo(action: RequestedAction): string {
  return `baycrumb://${action}`;
}

export function actionOfLink(url: string): RequestedAction | null {
  const action = ACTION_LINK.exec(url.trim().toLowerCase())?.[1];
  return action === 'save' || action === 'find' ? action : null;
}
