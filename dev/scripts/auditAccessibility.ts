import {AxeBuilder} from '@axe-core/playwright';
import type {Page} from '@playwright/test';

/** What axe finds serious or critical on the page, a line for each element. */
export async function auditAccessibility(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(
        ({html, any}) =>
          `${id}: ${any[0]?.message ?? ''} ${html.replace(/ class="[^"]*"/g, '')}`,
      ),
    );
}
