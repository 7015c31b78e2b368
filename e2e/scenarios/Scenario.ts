import type { AppPage } from '../AppPage';

/** Waits until nothing is loading, unless isLoading is the state to capture. */
type CaptureState = (stateName: string, options?: { isLoading: boolean }) => Promise<void>;

/**
 * A path through the app that calls captureState at each screen, sheet and dialog. The screenshots, the
 * accessibility check and the privacy check all run every scenario.
 */
export type Scenario = (app: AppPage, captureState: CaptureState) => Promise<void>;
