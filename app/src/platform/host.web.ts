import type { Host } from './contracts';
import { inTurn } from './inTurn';

const tabs = new BroadcastChannel('gear-tracker');

/** Pages served over plain HTTP have only the older clipboard command. */
function copyByCommand(text: string): void {
  const supply = (event: ClipboardEvent): void => {
    event.clipboardData?.setData('text/plain', text);
    event.preventDefault();
  };
  // Safari runs the command only while something is selected.
  const holder = document.body.appendChild(document.createElement('span'));
  holder.textContent = text;
  holder.style.cssText = 'position:fixed;opacity:0;user-select:text';
  getSelection()?.selectAllChildren(holder);
  document.addEventListener('copy', supply);
  const copied = document.execCommand('copy');
  document.removeEventListener('copy', supply);
  holder.remove();
  if (!copied) throw new Error('This browser did not allow copying.');
}

export const host: Host = {
  fixedServerUrl: location.origin,

  watchOnline(listener) {
    const report = (): void => listener(navigator.onLine);
    window.addEventListener('online', report);
    window.addEventListener('offline', report);
    report();
    return () => {
      window.removeEventListener('online', report);
      window.removeEventListener('offline', report);
    };
  },

  onForeground(listener) {
    const report = (): void => {
      if (document.visibilityState === 'visible') listener();
    };
    document.addEventListener('visibilitychange', report);
    return () => document.removeEventListener('visibilitychange', report);
  },

  // Plain HTTP has no Web Locks, so there jobs take turns within one tab only.
  exclusive: async (name, job) =>
    window.isSecureContext
      ? navigator.locks.request(name, job)
      : inTurn(name, job),

  tellOtherTabs: message => tabs.postMessage(message),

  onOtherTabs(listener) {
    const report = (event: MessageEvent<string>): void => listener(event.data);
    tabs.addEventListener('message', report);
    return () => tabs.removeEventListener('message', report);
  },

  copyText: async text =>
    window.isSecureContext
      ? navigator.clipboard.writeText(text)
      : copyByCommand(text),
};
