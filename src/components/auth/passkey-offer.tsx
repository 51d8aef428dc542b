export function PasskeyOffer(): null {
  return null;
}
