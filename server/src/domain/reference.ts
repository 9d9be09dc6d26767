// Crockford's base 32 omits I, L, O and U, which are misread in print.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const REFERENCE_LENGTH = 8;
const HEX_DIGIT_COUNT = 10;

/** A short reference such as `7K3M-9QXD`, from the random last 40 bits of a UUID. */
export function getShortReference(id: string): string {
  const digits = parseInt(id.slice(-HEX_DIGIT_COUNT), 16).toString(32).padStart(REFERENCE_LENGTH, '0');
  const reference = [...digits].map(digit => ALPHABET[parseInt(digit, 32)]).join('');
  return `${reference.slice(0, 4)}-${reference.slice(4)}`;
}

/** Returns the last hex digits of the id that `text` is the reference of, or `undefined` when it is no reference. */
export function parseShortReference(text: string): string | undefined {
  const values = [...text.toUpperCase().replace(/^REF |[- ]/g, '')].map(character => ALPHABET.indexOf(character));
  if (values.length !== REFERENCE_LENGTH || values.includes(-1)) {
    return undefined;
  }
  return values
    .reduce((sum, value) => sum * ALPHABET.length + value, 0)
    .toString(16)
    .padStart(HEX_DIGIT_COUNT, '0');
}
