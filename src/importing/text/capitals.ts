/** Undoes a printer's capitals. A name of fewer words is left alone, since it may well be spelt that way. */
export function calmCapitals(name: string, fewestWords: number = 2): string {
  const isShouted =
    name === name.toUpperCase() &&
    /\p{Lu}{4}/u.test(name) &&
    name.split(' ').length >= fewestWords;
  return isShouted
    ? name.replace(/(?<=\p{L}['’´]?)\p{Lu}/gu, letter => letter.toLowerCase())
    : name;
}
