import { createEmitter } from '@/utils/createEmitter';

const changes = createEmitter();
let isReachable = true;

export const subscribeToServerReachability = changes.subscribe;

/** Reports whether the server answered the most recent request. */
export function isServerReachable(): boolean {
  return isReachable;
}

export function setServerReachable(value: boolean): void {
  if (value === isReachable) return;
  isReachable = value;
  changes.emit();
}
