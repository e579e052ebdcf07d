import { BILLING_OUTCOMES } from '../test/fakes/billing';

/** The first option of each control is its default. */
export const CONTROL_OPTIONS = {
  notifications: ['granted', 'denied', 'failing'],
  camera: ['granted', 'denied'],
  purchase: BILLING_OUTCOMES,
  storage: ['working', 'writesFail', 'readsFail', 'readsHang', 'startupFails'],
  /** The benchmark turns saving off, because only this stand-in copies the whole database. */
  saveDatabase: ['on', 'off'],
  textScale: ['1', '1.5', '2'],
  dayOffset: ['0'],
} as const;

export type ControlName = keyof typeof CONTROL_OPTIONS;

/** Controls live in localStorage, which the frame and the app share. */
export function readControl(name: ControlName): string {
  return localStorage.getItem(`control.${name}`) ?? CONTROL_OPTIONS[name][0];
}

export function writeControl(name: ControlName, value: string): void {
  localStorage.setItem(`control.${name}`, value);
}

/** Makes a fake's property follow a control. */
export function bindControl<Fake extends object>(
  fake: Fake,
  property: keyof Fake,
  name: ControlName,
): Fake {
  return Object.defineProperty(fake, property, { get: () => readControl(name) });
}
