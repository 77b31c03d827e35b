import type { ComponentType } from 'react';

import type { Coordinates } from '@/utils/geo';

import type { MapViewProps } from './map-view';
import type { PhotoLibrary } from './photo-library';
import type { Socket, SocketListeners } from './socket';

export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface LocationService {
  /** Shows the system prompt if the system still allows one. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** May never settle: callers apply their own timeout. */
  getPosition(): Promise<Coordinates>;
}

export interface SystemService {
  canOpenUrl(url: string): Promise<boolean>;
  /** Hands `url` to the app that owns its scheme. Rejects when there is none. */
  openUrl(url: string): Promise<void>;
  openBrowser(url: string): Promise<void>;
  openSettings(): Promise<void>;
  copyText(text: string): Promise<void>;
  readCopiedText(): Promise<string>;
  shareText(text: string): Promise<void>;
  playHaptic(): void;
  /** Applies the theme to what the system draws: the keyboard, pickers and the window behind the app. */
  setAppearance(preference: 'light' | 'dark' | 'auto', backgroundColor: string): void;
  /** Takes over Android's back button. Returns the function that gives it back. */
  interceptBackPress(listener: () => void): () => void;
  generateUuid(): string;
}

/** Everything the app needs from the device. Each entry point passes its own implementations to `App`. */
export interface Integrations {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  deviceName: string;
  fetch(request: Request, init: { signal: AbortSignal }): Promise<Response>;
  openSocket(url: string, listeners: SocketListeners): Socket;
  /** Reports the system's view of the connection. Returns the function that unsubscribes. */
  subscribeToNetwork(listener: (isConnected: boolean) => void): () => void;
  reportError(error: Error): void;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  location: LocationService;
  photoLibrary: PhotoLibrary;
  system: SystemService;
  /** Null when the build has no Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
}
