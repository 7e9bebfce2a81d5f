import { AxeBuilder } from '@axe-core/playwright';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Returns one description for each element of `page` that has a serious or critical axe violation. */
export async function listAccessibilityViolations(page) {
  // Every iframe holds a sender's HTML in a sandbox without scripts, where axe cannot run.
  const builder = new AxeBuilder({ page }).options({ iframes: false, resultTypes: ['violations'] });
  const { violations } = await builder.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
