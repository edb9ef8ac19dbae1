import {MINUTE_MS, SECOND_MS} from '../../src/constants/time';
import {getDotScale} from '../support/getDotScale';
import {renderApp} from '../support/renderApp';
import {takeBreak} from '../support/sessions';
import {advanceTimers, runAction} from '../support/userActions';

test("the welcome screen's dot grows and then fades", async () => {
  await renderApp({isFreshInstall: true});

  await advanceTimers(4.5 * SECOND_MS);
  const grownScale = getDotScale();
  await advanceTimers(4.5 * SECOND_MS);

  expect(grownScale).toBeCloseTo(0.92, 1);
  expect(getDotScale()).toBeCloseTo(0.12, 1);
});

test("after a break, Home's dot shrinks from its previous size within a second", async () => {
  const {device} = await renderApp({coverage: 0.6});

  await runAction(() => takeBreak(device, 10 * MINUTE_MS));
  await advanceTimers(50);
  const earlyScale = getDotScale();
  await advanceTimers(950);

  expect(earlyScale).toBeGreaterThan(0.45);
  expect(getDotScale()).toBeCloseTo(0.22);
});
