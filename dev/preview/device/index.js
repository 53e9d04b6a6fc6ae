import DrawnMap from './DrawnMap';
import * as files from './files';
import * as pickers from './pickers';
import * as reminders from './reminders';
import * as storage from './storage';

const SHARE_NOTICE_MILLISECONDS = 4000;

function subscribeToNetwork(listener) {
  const notifyListener = () => listener(navigator.onLine);
  const controller = new AbortController();
  window.addEventListener('online', notifyListener, { signal: controller.signal });
  window.addEventListener('offline', notifyListener, { signal: controller.signal });
  notifyListener();
  return () => controller.abort();
}

/** Shows the text in place of a share sheet, and keeps it in `preview.sharedText` for tests. */
async function shareText(text) {
  localStorage.setItem('preview.sharedText', text);
  const notice = document.createElement('div');
  notice.className = 'share-notice';
  notice.textContent = `A phone would share:\n\n${text}`;
  document.body.append(notice);
  setTimeout(() => notice.remove(), SHARE_NOTICE_MILLISECONDS);
}

/** @type {import('../../../src/device').Device} */
const device = {
  storage,
  network: { subscribe: subscribeToNetwork },
  clipboard: { setText: text => navigator.clipboard.writeText(text) },
  shareText,
  pickers,
  files,
  reminders,
  Map: DrawnMap,
};

export default device;
