const listeners = new Set<() => void>();
let isReachable = true;

/** Reports whether the server answered the most recent request. */
export function isServerReachable(): boolean {
  return isReachable;
}

export function setServerReachable(value: boolean): void {
  if (value === isReachable) return;
  isReachable = value;
  listeners.forEach((listener) => listener());
}

export function subscribeToServerReachability(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
