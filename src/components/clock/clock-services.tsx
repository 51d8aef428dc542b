export function ClockServices(): null {
  return null;
}
