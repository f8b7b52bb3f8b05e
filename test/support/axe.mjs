import axe from 'axe-core';

const SERIOUS_IMPACTS = ['serious', 'critical'];
// A theme changes colours and nothing else, so the other rules give the same result in each.
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

const describeNode = ({ any, html }) => `${any[0]?.message ?? ''} ${html.replace(/ (class|style)="[^"]*"/g, '')}`;

/** Injects axe into `page`, which must not be reloaded afterwards. Each audit adds its serious violations to `findings`. */
export const createAuditor = async (page) => {
  const findings = [];
  await page.evaluate(axe.source);

  const runRules = async (screenName, ruleOptions) => {
    const violations = await page.evaluate(async (options) => (await window.axe.run(options)).violations, {
      resultTypes: ['violations'],
      ...ruleOptions,
    });
    for (const { id, nodes } of violations.filter(({ impact }) => SERIOUS_IMPACTS.includes(impact)))
      findings.push(...nodes.map((node) => `${screenName}: ${id}: ${describeNode(node)}`));
  };

  // The media query's change event fires on the next frame.
  const setColorScheme = async (colorScheme) => {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))));
  };

  return {
    findings,
    auditLightAndDark: async (screenName) => {
      await runRules(`${screenName} light`);
      await setColorScheme('dark');
      await runRules(`${screenName} dark`, { runOnly: COLOR_RULES });
      await setColorScheme('light');
    },
    /** Requires Night shift to be selected in Profile. */
    auditNightShift: (screenName) => runRules(`${screenName} dim`, { runOnly: COLOR_RULES }),
  };
};
