import type { AppPage } from '../AppPage';

/**
 * A path through the app that calls captureState at each screen, sheet and dialog. The screenshots, the
 * accessibility check and the privacy check all run every scenario.
 */
export type Scenario = (app: AppPage, captureState: (stateName: string) => Promise<void>) => Promise<void>;
