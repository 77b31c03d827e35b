import { useSyncExternalStore } from 'react';

import { queryClient } from './query-client';

const TOKEN_KEY = 'console-session-token';
const INSTALLATION_ID_KEY = 'console-installation-id';

export function getSessionToken(): string | null {
  return localStorage.getItem(TOKEN_KEY);
}

export function startSession(token: string): void {
  localStorage.setItem(TOKEN_KEY, token);
  announceSessionChange();
}

export function endSession(): void {
  localStorage.removeItem(TOKEN_KEY);
  announceSessionChange();
}

/** A browser sends the storage event only to its other tabs. */
function announceSessionChange(): void {
  window.dispatchEvent(new StorageEvent('storage', { key: TOKEN_KEY }));
}

function subscribeToSession(listener: () => void): () => void {
  function handleStorageChange({ key }: StorageEvent): void {
    if (key !== TOKEN_KEY) return;
    queryClient.clear();
    listener();
  }
  window.addEventListener('storage', handleStorageChange);
  return () => window.removeEventListener('storage', handleStorageChange);
}

export function useSessionToken(): string | null {
  return useSyncExternalStore(subscribeToSession, getSessionToken);
}

/** Identifies this browser in the account's device list. */
export function getInstallationId(): string {
  const installationId = localStorage.getItem(INSTALLATION_ID_KEY) ?? crypto.randomUUID();
  localStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}
