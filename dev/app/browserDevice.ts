import type { Device } from '@/services/Device';
import { toast } from '@/shared/toast';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserMapView } from './BrowserMapView';

const TOKENS = 'bwalo.tokens';

const MADE_UP_CONTACTS = [
  { name: 'Yami Nkhoma', number: '0881 000 099' },
  { name: 'Fatsani (work)', number: '+265 99 100 0098' },
  { name: 'Lusungu Munthali', number: '099-100-0097' },
  { name: 'Office landline', number: '01 234 567' },
];

const readBlob = async (uri: string) => (await fetch(uri)).blob();

/** A blob's URL dies with the page. The fragment tells two picks of one picture apart. */
async function toDataUrl(uri: string): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await readBlob(uri));
  await new Promise((resolve) => (reader.onload = resolve));
  return `${reader.result as string}#${crypto.randomUUID()}`;
}

export const browserDevice: Device = {
  tokenStorage: {
    read: () => Promise.resolve(localStorage.getItem(TOKENS)),
    write: (tokens) => Promise.resolve(localStorage.setItem(TOKENS, tokens)),
    clear: () => Promise.resolve(localStorage.removeItem(TOKENS)),
  },
  MapView: BrowserMapView,
  DateTimePicker: BrowserDateTimePicker,
  photoFiles: {
    read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    keep: toDataUrl,
    toFormPart: readBlob,
    // A data URL goes with the draft that holds it.
    deleteAllBut: () => undefined,
  },
  share: (text) =>
    navigator.clipboard.writeText(text).then(
      () => toast.done('Copied. On a phone, this opens the share sheet.'),
      () => toast.info(text),
    ),
  readContacts: () => Promise.resolve(MADE_UP_CONTACTS),
  openSettings: () =>
    Promise.resolve(toast.info("Use this site's settings in your browser's address bar.")),
};
