/** A browser has neither the lock nor crash reports. */
export function ThisPhoneGroup(): null {
  return null;
}
