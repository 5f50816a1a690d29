const getRealTime = Date.now;

/** Sets the phone's clock to `instant`, from which it keeps running. */
export function setPhoneTime(instant) {
  const offsetMs = new Date(instant).getTime() - getRealTime();
  Date.now = () => getRealTime() + offsetMs;
}
