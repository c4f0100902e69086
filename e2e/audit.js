/** Runs in the page. Lists what would make the front screen hard to use. */
export function audit() {
  const root = document.querySelector('[aria-modal=true]') ?? document.body;
  const shown = (node) =>
    node.checkVisibility() &&
    !node.closest('[aria-hidden=true]') &&
    node.getBoundingClientRect().width > 0;
  const channels = (colour) => colour.match(/[\d.]+/g)?.map(Number) ?? [0, 0, 0, 0];
  const luminance = (colour) =>
    [0.2126, 0.7152, 0.0722].reduce((total, weight, index) => {
      const share = channels(colour)[index] / 255;
      return total + weight * (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4);
    }, 0);
  const groundOf = (node) => {
    const colour = getComputedStyle(node).backgroundColor;
    return (channels(colour)[3] ?? 1) === 1 ? colour : groundOf(node.parentElement);
  };
  const isRed = (colour) => {
    const [red, green, blue, alpha = 1] = channels(colour);
    return alpha > 0 && red > 1.5 * Math.max(green, blue) && red > 60;
  };
  const isLavender = (colour) => {
    const [red, green, blue, alpha = 1] = channels(colour);
    return alpha > 0 && red > green + 3 && blue > green + 3;
  };
  const plain = (text) =>
    text
      .replace(/[\ue000-\uf8ff]/g, '')
      .replace(/\s+/g, ' ')
      .trim()
      .toLowerCase();

  const faults = [];
  for (const node of [...root.querySelectorAll('*')].filter(shown)) {
    const style = getComputedStyle(node);
    const box = node.getBoundingClientRect();
    const fault = (what) =>
      faults.push(`${what}: ${(node.ariaLabel ?? node.textContent).slice(0, 40)}`);
    const isControl = node.matches(
      'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch]',
    );
    const hasText =
      node.matches('input, textarea') ||
      [...node.childNodes].some((child) => child.nodeType === 3 && child.data.trim());
    // Seven days of 48 px do not fit across a 320 px screen.
    const leastWidth = /(^|, )\d+ \w{3} \d{4}/.test(node.ariaLabel) ? 44 : 47.9;
    if (isControl && (box.width < leastWidth || box.height < 47.9)) fault('small target');
    if (isControl && node.ariaLabel && !plain(node.ariaLabel).startsWith(plain(node.innerText)))
      fault('name differs from text');
    if ((isControl || hasText) && (box.left < -0.5 || box.right > innerWidth + 0.5))
      fault('off the screen');
    if (
      isControl &&
      !node.matches('input, textarea') &&
      (node.scrollWidth > node.clientWidth + 1 || node.scrollHeight > node.clientHeight + 1)
    )
      fault('cut off');
    const colours = [
      style.color,
      style.backgroundColor,
      style.borderTopColor,
      style.fill,
      style.stroke,
    ];
    if (colours.some(isRed)) fault('red');
    if (colours.some(isLavender)) fault('lavender');
    const isClipped = node.scrollWidth > node.clientWidth + 1 && style.textOverflow === 'ellipsis';
    if (hasText && isClipped) fault('label cut short');
    if (!hasText) continue;
    const [ink, ground] = [node.closest('svg') ? style.fill : style.color, groundOf(node)].map(
      (colour) => luminance(colour) + 0.05,
    );
    const contrast = Math.max(ink, ground) / Math.min(ink, ground);
    if (contrast < 4.5 || contrast > 8.5) fault(`contrast ${contrast.toFixed(2)}`);
  }
  return faults;
}
