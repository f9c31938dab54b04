import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Retries, since contrast is judged wrongly while something is still fading in. */
export async function expectAccessible(page) {
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    expect(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    ).toEqual([]);
  }).toPass({ timeout: 20_000 });
}
