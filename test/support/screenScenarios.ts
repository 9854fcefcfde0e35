import { choosingScenarios } from './scenarios/choosingScenarios';
import { clubScenarios } from './scenarios/clubScenarios';
import { longTextScenarios } from './scenarios/longTextScenarios';
import { readingScenarios } from './scenarios/readingScenarios';

/** Every screen and state. The screenshots and the accessibility checks both run these. */
export const screenScenarios = {
  ...clubScenarios,
  ...choosingScenarios,
  ...readingScenarios,
  ...longTextScenarios,
};
