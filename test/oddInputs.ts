import fc from 'fast-check';

/** Pieces that the readers give a meaning to, so that random text gets past their first checks. */
const PIECES =
  `Low|Usher Hall|Leeds|NY 10001|UK| at | @ | w/ | presents |Tour|concert|Festival|Ticketmaster|tickets for |Subject: |Venue: |Date: |Doors |Support: |Total
  |12 March 2027|31 Feb|MAR|1 Jan 0001|5 May 99999|2027-03-12|0000-00-00|9999-12-31|12/03/27|99999|20271399|2027年3月12日|Friday|Day 2|T19:30|T25:61|:00Z|7pm|19:30|24:00|開場
  |£|$|€|円|XXX|1,5|1.200|1e999|0 x |2 x |4/0|★|-|–|(|)|[|]|"|\\|,|;|:|.|/|&#0;|&#x110000;|<p>|__proto__|constructor|Encore|(cover)|52.36|°S|İ|\uD83C`
    .replaceAll('\n  ', '')
    .split('|');

const piece = fc.oneof(
  {weight: 6, arbitrary: fc.constantFrom(...PIECES)},
  {weight: 2, arbitrary: fc.constantFrom(' ', '\t', '|')},
  fc.nat(3000).map(String),
  fc.string({unit: 'binary', maxLength: 3}),
);

export const oddLine = fc.string({unit: piece, maxLength: 5});
export const oddText = fc
  .array(oddLine, {maxLength: 12})
  .map(lines => lines.join('\n'));

/** An object with some of these keys, each holding odd text, any JSON or the shape given for it. */
export function oddObject(
  keys: string,
  shapes: Record<string, fc.Arbitrary<unknown>> = {},
) {
  const anything = fc.oneof(
    {weight: 4, arbitrary: oddLine},
    fc.jsonValue({maxDepth: 1}),
  );
  return fc.record(
    {
      ...Object.fromEntries(keys.split(' ').map(key => [key, anything])),
      ...shapes,
    },
    {requiredKeys: Object.keys(shapes)},
  );
}

/** The file with a few of its bytes overwritten. */
export function damaged(bytes: Uint8Array) {
  return fc
    .array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), {
      minLength: 1,
      maxLength: 4,
    })
    .map(changes => {
      const copy = bytes.slice();
      changes.forEach(([index, value]) => (copy[index] = value));
      return copy;
    });
}
