import type { Coordinates } from '@bwalo/core/rules/cities';
import type { ComponentType } from 'react';

export interface MapViewProps {
  pin: Coordinates;
  /** Makes the map one on which a tap moves the pin. */
  onMovePin?: (pin: Coordinates) => void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm, in Malawi. */
  value: string;
  onPick: (value: string) => void;
  onClose: () => void;
}

export interface PhoneContact {
  name: string;
  /** As it is saved on the phone. */
  number: string;
}

/** The few things that a browser can't do as a phone does. */
export interface Device {
  tokenStorage: {
    read: () => Promise<string | null>;
    write: (tokens: string) => Promise<void>;
    clear: () => Promise<void>;
  };
  /** Null in a build that has no map key. */
  MapView: ComponentType<MapViewProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  photoFiles: {
    read: (uri: string) => Promise<Uint8Array>;
    /** Gives a newly made photo a URI that still works after a restart. */
    keep: (uri: string) => Promise<string>;
    /** What `FormData` takes to send a kept photo, or null if the file has gone. */
    toFormPart: (uri: string) => Promise<Blob | null>;
    deleteAllBut: (uris: string[]) => void;
  };
  share: (text: string) => Promise<void>;
  readContacts: () => Promise<PhoneContact[] | 'denied'>;
  openSettings: () => Promise<void>;
}
