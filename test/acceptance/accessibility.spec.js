import axe from 'axe-core';
import {SCENES, showScene} from '../scenes';
import {expect, test} from './support';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// Android scrolls any ScrollView from a keyboard, without a focusable child.
const BROWSER_ONLY_RULES = {'scrollable-region-focusable': {enabled: false}};

async function findViolations(phone) {
  const [frame] = phone.page.mainFrame().childFrames();
  await frame.evaluate(axe.source);
  const {violations} = await frame.evaluate(
    options => window.axe.run(options),
    {
      runOnly: WCAG_TAGS,
      rules: BROWSER_ONLY_RULES,
    },
  );
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

for (const scene of SCENES) {
  test(`${scene.name} passes the accessibility scan in both schemes`, async ({
    phone,
  }) => {
    await showScene(phone, scene);
    const lightViolations = await findViolations(phone);
    await phone.updateState({isDarkMode: true});
    const darkViolations = await findViolations(phone);

    expect({lightViolations, darkViolations}).toEqual({
      lightViolations: [],
      darkViolations: [],
    });
  });
}
