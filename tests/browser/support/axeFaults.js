import { AxeBuilder } from '@axe-core/playwright';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Lists what axe finds. Screens and dialogs fade in, and partway through, their contrast reads low. */
export default async function axeFaults(page) {
  await page.evaluate(() => document.getAnimations().forEach((fade) => fade.finish()));
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
