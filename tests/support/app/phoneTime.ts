const getRealTime = Date.now;

/** Sets the phone's clock to `instant`, from which it keeps running. */
export function setPhoneTime(instant) {
  const offsetMs = new Date(instant).getTime() - getRealTime();
  Date.now = () => getRealTime() + offsetMs;
}

/** Stops the phone's clock, so that a slow test machine does not lengthen a double tap. */
export function freezePhoneTime() {
  const time = Date.now();
  Date.now = () => time;
}
