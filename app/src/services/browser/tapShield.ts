import { SECOND_TAP } from '~/hooks/kit/secondTap';

const CONTROLS = 'button, a, input, textarea, [tabindex="0"]';

const nameOf = (control: Element | null): string | null | undefined =>
  control?.getAttribute('aria-label') ?? control?.textContent;

function shieldAt(x: number, y: number): HTMLElement {
  const shield = document.createElement('div');
  const { px } = SECOND_TAP;
  shield.style.cssText = `position:fixed;z-index:99999;left:${x - px}px;top:${y - px}px;padding:${px}px`;
  // The focus stays where it is, and a touch that outlasts the shield makes no click.
  for (const type of ['mousedown', 'touchstart'])
    shield.addEventListener(type, (event) => event.preventDefault(), { passive: false });
  return shield;
}

/** Covers the place of a tap, for what is left of the moment, once something else is there. */
function watch(target: Element, x: number, y: number, shield: HTMLElement): () => void {
  const control = target.closest(CONTROLS);
  const name = nameOf(control);
  const tapped = control ?? target;
  const observer = new MutationObserver(() => {
    const isSame = tapped.isConnected && nameOf(control) === name;
    if (isSame && tapped.contains(document.elementFromPoint(x, y))) return;
    observer.disconnect();
    document.body.append(shield);
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['aria-label', 'aria-hidden'],
  });
  const stop = (): void => {
    clearTimeout(timer);
    observer.disconnect();
    shield.remove();
  };
  const timer = setTimeout(stop, SECOND_TAP.ms);
  return stop;
}

/** Keeps the second half of a double tap off whatever has moved or appeared under the first. */
export function shieldSecondTaps(): void {
  let shield: HTMLElement | undefined;
  let stop: (() => void) | undefined;
  const onTap = ({ target, clientX, clientY }: PointerEvent): void => {
    if (target === shield || !(target instanceof Element)) return;
    stop?.();
    shield = shieldAt(clientX, clientY);
    stop = watch(target, clientX, clientY, shield);
  };
  addEventListener('pointerup', onTap, true);
}
