import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import { openSampleTerm } from './sampleTerm';
import { goTo, NEWCOMER, SETUP, WORK } from './tour';

const LOOKS = [
  { width: 320, height: 640, appearance: 'dark', textSize: 24 },
  { width: 320, height: 640, appearance: 'light', textSize: 16 },
  { width: 390, height: 844, appearance: 'dark', textSize: 16 },
  { width: 390, height: 844, appearance: 'light', textSize: 24 },
  { width: 1280, height: 800, appearance: 'dark', textSize: 24 },
  { width: 1280, height: 800, appearance: 'light', textSize: 16 },
];

/** Words that run off the side of the window, where no scrolling brings them back. */
const wordsCutOff = (page) =>
  page.locator('[dir=auto]').evaluateAll((texts) =>
    texts
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        for (let box = text; box; box = box.parentElement) {
          if (getComputedStyle(box).overflowX === 'auto') return false;
        }
        return text.checkVisibility({ opacityProperty: true }) && (left < 0 || right > innerWidth);
      })
      .map((text) => text.textContent),
  );

for (const { appearance, textSize, ...viewport } of LOOKS) {
  test.describe(`${viewport.width} wide, ${appearance}, text at ${textSize}`, () => {
    test.use({ viewport });

    for (const [tour, stops] of Object.entries({ NEWCOMER, WORK, SETUP })) {
      test(`the ${tour.toLowerCase()} screens fit and are accessible`, async ({
        page,
        context,
        backend,
        standIn,
      }, { project }) => {
        test.slow();
        const devtools = await context.newCDPSession(page);
        await devtools.send('Page.setFontSizes', { fontSizes: { standard: textSize } });
        await page.addInitScript(
          (settings) => (localStorage['foredue.settings'] ??= settings),
          JSON.stringify({ appearance }),
        );
        if (stops !== NEWCOMER) await openSampleTerm(page, backend);

        for (const stop of stops) {
          await test.step(stop.name, async () => {
            await goTo(stop, page, standIn);
            await expectAccessible(page);
            await page.screenshot({
              path: `${project.outputDir}/screens/${viewport.width}-${appearance}/${stop.name}.png`,
            });
            expect.soft(await wordsCutOff(page), stop.name).toEqual([]);
          });
        }
      });
    }
  });
}
