import { useSettings } from './stores';

const HostDate = Date;

/** Returns the computer's time, which `clockOffsetMin` does not affect. */
export function getHostTimeMs(): number {
  return HostDate.now();
}

function getDeviceTimeMs(): number {
  return getHostTimeMs() + useSettings.getState().clockOffsetMin * 60_000;
}

/** Makes `Date.now()` and `new Date()` follow `clockOffsetMin`. */
export function installDeviceClock(): void {
  globalThis.Date = new Proxy(HostDate, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length > 0 ? args : [getDeviceTimeMs()], newTarget) as Date,
    get: (target, property): unknown =>
      property === 'now' ? getDeviceTimeMs : Reflect.get(target, property),
  });
}
