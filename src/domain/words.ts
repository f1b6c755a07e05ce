const ORDINAL_ENDINGS = ['th', 'st', 'nd', 'rd'];

export function ordinal(number: number): string {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return `${number}${isTeen ? 'th' : (ORDINAL_ENDINGS[number % 10] ?? 'th')}`;
}

/** "Ana", "Ana and Ben", "Ana, Ben and Cy". */
export function listInWords(items: string[]): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Joins the parts that are there: "Paradiso · Amsterdam". */
export function joinKnown(
  parts: (string | false | null | undefined)[],
  separator: string = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}
