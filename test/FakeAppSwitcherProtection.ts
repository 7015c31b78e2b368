import type { AppSwitcherProtection } from '../src/platform/appSwitcherProtection';

export class FakeAppSwitcherProtection implements AppSwitcherProtection {
  isEnabled = false;

  async enable() {
    this.isEnabled = true;
  }

  async disable() {
    this.isEnabled = false;
  }
}
