import { SIZES } from '@/theme/tokens';

import { findNearestProp } from './react-props';

// `Switch` has the platform's size, and the map stand-in is not the phone's map.
const IGNORED_SELECTOR =
  '[aria-hidden="true"] *, [aria-hidden="true"], [role="switch"], .maplibregl-map *';

function isTextInput(element: HTMLElement): boolean {
  return element.matches('input, textarea');
}

// React sets `onclick` on each element that has a click handler.
function isControl(element: HTMLElement): boolean {
  const isInteractive = element.onclick !== null || isTextInput(element);
  return isInteractive && element.checkVisibility() && !element.matches(IGNORED_SELECTOR);
}

function getTargetSize(element: HTMLElement): { width: number; height: number } {
  const hitSlop = findNearestProp(element, 'hitSlop') ?? 0;
  const {
    top = 0,
    bottom = 0,
    left = 0,
    right = 0,
  }: Partial<Record<string, number>> = typeof hitSlop === 'number'
    ? { top: hitSlop, bottom: hitSlop, left: hitSlop, right: hitSlop }
    : hitSlop;
  return { width: element.offsetWidth + left + right, height: element.offsetHeight + top + bottom };
}

function findFaults(element: HTMLElement): string[] {
  // An icon is a private-use character, which a screen reader cannot pronounce.
  const label = element.ariaLabel ?? element.innerText.replace(/[\p{Co}\s]+/gu, ' ').trim();
  const { width, height } = getTargetSize(element);
  // WCAG exempts a link inside a sentence from the target size.
  const isInline = element.matches('[dir="auto"] *');

  const faults = [];
  if (!element.role && !isTextInput(element)) faults.push(`"${label}" has no role`);
  if (!label)
    faults.push(`A ${element.role ?? element.localName} of ${width}×${height} has no label`);
  // VoiceOver treats a control as one element, so it cannot reach a control inside it.
  if ([...element.querySelectorAll<HTMLElement>('*')].some(isControl)) {
    faults.push(`"${label}" contains another control`);
  }
  if (!isInline && Math.min(width, height) < SIZES.touchTarget) {
    faults.push(`"${label}" has a target of ${width}×${height}, below ${SIZES.touchTarget}`);
  }
  return faults;
}

/** Describes each visible control that lacks a role, a label or a full target, or nests another. */
export function findControlFaults(): string[] {
  return [...document.querySelectorAll<HTMLElement>('#root *')]
    .filter(isControl)
    .flatMap(findFaults);
}
