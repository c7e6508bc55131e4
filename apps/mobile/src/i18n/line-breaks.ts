/** After a number that a unit, a month or a group of digits follows: `5 mg`, `7 Mar`, `123 45`. */
const SPACE_AFTER_NUMBER = /(\d) (?=[^\s.,]{1,3}(?:[\s.,]|$))/g
/** Before the Turkish question particle: `silinsin mi?`. */
const SPACE_BEFORE_PARTICLE = / (?=m[ıiuü]\?)/g

export function insertNoBreakSpaces(text: string): string {
  return text.replace(SPACE_AFTER_NUMBER, '$1\u00A0').replace(SPACE_BEFORE_PARTICLE, '\u00A0')
}
