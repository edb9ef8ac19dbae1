import '../support/enableReducedMotion';
import {MINUTE_MS, SECOND_MS} from '../../src/constants/time';
import {getDotScale} from '../support/getDotScale';
import {renderApp} from '../support/renderApp';
import {takeBreak} from '../support/sessions';
import {advanceTimers, runAction} from '../support/userActions';

test("with reduced motion, the welcome screen's dot stands still", async () => {
  await renderApp({isFreshInstall: true});

  await advanceTimers(2 * SECOND_MS);

  expect(getDotScale()).toBe(0.6);
});

test("with reduced motion, Home's dot takes its new size at once", async () => {
  const {device} = await renderApp({coverage: 0.6});

  await runAction(() => takeBreak(device, 10 * MINUTE_MS));
  await advanceTimers(50);

  expect(getDotScale()).toBeCloseTo(0.22);
});
