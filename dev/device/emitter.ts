import type {Unsubscribe} from '../../src/device/deviceServices';

export function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit(value: Value): void {
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener: (value: Value) => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
