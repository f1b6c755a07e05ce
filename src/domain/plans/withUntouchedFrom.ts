import {pick} from 'es-toolkit/object';

/**
 * A form's result with the stored values put back wherever the user changed nothing, so that saving keeps what
 * another device changed while the form was open. The fields of a group only make sense together.
 */
export function withUntouchedFrom<Values extends object>(
  stored: NoInfer<Values>,
  {opened, edited}: {opened: NoInfer<Values>; edited: Values},
  groups: (keyof Values)[][],
): Values {
  const untouched = groups.filter(group =>
    group.every(name => edited[name] === opened[name]),
  );
  return {...edited, ...pick(stored, untouched.flat())};
}
