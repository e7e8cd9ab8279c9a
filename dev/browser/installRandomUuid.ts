const UUID_LENGTH = 36;

type Uuid = ReturnType<Crypto['randomUUID']>;

/** Browsers withhold `crypto.randomUUID` from `http://<LAN address>`, the link that a phone opens. */
export function installRandomUuid(): void {
  // A blob URL ends with a random UUID.
  crypto.randomUUID ??= () => URL.createObjectURL(new Blob()).slice(-UUID_LENGTH) as Uuid;
}
