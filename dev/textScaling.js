export function getFontScale({ largeText }) {
  return largeText ? 2 : 1;
}

function rewriteTextRules() {
  const { sheet } = document.getElementById('react-native-stylesheet');
  for (const { style } of sheet.cssRules) {
    for (const property of ['font-size', 'line-height']) {
      const value = style?.getPropertyValue(property);
      if (value?.endsWith('px')) {
        style.setProperty(property, `calc(${value} * var(--font-scale))`);
      }
    }
  }
}

/** Applies the system font scale, which react-native-web does not implement. */
export function startTextScaling(controls) {
  function applyFontScale() {
    const fontScale = getFontScale(controls.getState());
    document.body.style.setProperty('--font-scale', fontScale);
  }

  applyFontScale();
  controls.subscribe(applyFontScale);
  // Any render can add rules, because themed styles are created on first use.
  new MutationObserver(rewriteTextRules).observe(document.body, {
    attributeFilter: ['class'],
    childList: true,
    subtree: true,
  });
}
