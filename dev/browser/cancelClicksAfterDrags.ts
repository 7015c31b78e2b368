const MAX_CLICK_DISTANCE = 12;

/** On a phone, a drag cancels the press that it began with. A browser still clicks an element that moved with it. */
export function cancelClicksAfterDrags(): void {
  let start = { x: 0, y: 0 };
  addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), { capture: true });
  addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      if (isFromPointer && distance > MAX_CLICK_DISTANCE) event.stopPropagation();
    },
    { capture: true },
  );
}
