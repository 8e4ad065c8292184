import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 48;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'menuitem', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = [
  'a[href], button, input, select, textarea',
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
].join(', ');

/** Returns the label and size of each visible control that is narrower or lower than `MIN_TARGET_SIZE`. */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => !control.closest('[aria-hidden="true"]'))
          // The offset size excludes transforms, such as the scale of a pressed control.
          .filter((control) => control.offsetWidth < minSize || control.offsetHeight < minSize)
          .map(
            (control) =>
              `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}×${control.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}
