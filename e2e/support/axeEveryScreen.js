import axe from 'axe-core';
import { expect } from 'vitest';
import { test } from './browserTest';
import { showScreen } from './everyScreen';
import { SCREEN_GROUPS } from './screenGroups';

async function faultsOf(page) {
  await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    const tooWide = [...document.querySelectorAll('[role], a, button, input, h1, h2')].filter(
      (element) => element.getBoundingClientRect().right > innerWidth + 1,
    );
    return [
      ...serious.map(({ id, nodes }) => `${id} ${nodes[0].html.slice(0, 160)}`),
      ...tooWide.map((element) => `too wide: ${element.textContent}`),
    ];
  });
}

/** Each look has a file of its own, so that they run side by side. */
export function axeEveryScreen(colorScheme, width) {
  test.for(Object.keys(SCREEN_GROUPS))(
    `axe finds nothing serious, and nothing leaves the window (%s, ${colorScheme}, ${width} px)`,
    { timeout: 400_000 },
    async (group, { startWorking }) => {
      const device = { colorScheme, viewport: { width, height: 700 } };
      const practice = await startWorking({ device });
      const user = group === 'signed out' ? await practice.open(device) : practice.user;
      const faults = [];
      const screens = await SCREEN_GROUPS[group](practice);
      await practice.user.catchesUp();
      for (const screen of screens) {
        await showScreen(user, screen);
        faults.push(...(await faultsOf(user.page)).map((fault) => `${screen[0]}: ${fault}`));
      }
      expect(faults).toEqual([]);
    },
  );
}
