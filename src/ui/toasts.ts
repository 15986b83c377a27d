import { announce } from './announce';

export interface Toast {
  message: string;
  tone: 'success' | 'warning' | 'danger';
}

const VISIBLE_MS = { success: 3000, warning: 5000, danger: 6000 };

let current: Toast | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
// A modal covers the whole app, so it brings its own host, and the newest host shows the toast.
const hosts: ((toast: Toast | null) => void)[] = [];

function publish(toast: Toast | null): void {
  current = toast;
  hosts.forEach((host) => host(host === hosts.at(-1) ? toast : null));
}

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  clearTimeout(timer);
  timer = setTimeout(() => publish(null), VISIBLE_MS[tone]);
  publish({ message, tone });
  announce(message);
}

export function addToastHost(host: (toast: Toast | null) => void): () => void {
  hosts.push(host);
  publish(current);
  return () => {
    hosts.splice(hosts.indexOf(host), 1);
    publish(hosts.length > 0 ? current : null);
  };
}
