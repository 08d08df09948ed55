/// <reference lib="dom" />

/** Runs in the page, so it can use nothing from outside its own body. */
export function findFaults(app: Element, language: string) {
  const faults: string[] = [];
  const root = app.querySelector('[role=alertdialog], [role=status]') ?? app;
  const SLACK = 1.5;

  const ancestors = (element: Element): Element[] =>
    element === app ? [app] : [element, ...ancestors(element.parentElement!)];
  const scrolls = (element: Element) =>
    /auto|scroll/.test(getComputedStyle(element).overflowY);

  function rectsOf(node: Text, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(rect => rect.width > 0);
  }

  /** Each word's letters, without the spaces and leading around them. */
  function inkOf(node: Text) {
    const size = parseFloat(getComputedStyle(node.parentElement!).fontSize);
    return [...node.data.matchAll(/\S+/g)]
      .flatMap(word => rectsOf(node, word.index, word.index + word[0].length))
      .map(({ x, y, width, height }) => {
        return new DOMRect(x, y + (height - size) / 2, width, size);
      });
  }

  function luminance(color: string) {
    const [r, g, b] = color
      .match(/[\d.]+/g)!
      .map(part => Number(part) / 255)
      .map(c => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
    return 0.2126 * r + 0.7152 * g + 0.0722 * b;
  }

  /** The nearest solid colour behind an element, or both ends of a gradient. */
  function groundsOf(element: Element) {
    for (const box of ancestors(element)) {
      const stops = [...box.querySelectorAll(':scope > div > svg stop')];
      if (stops.length > 0) {
        return stops.map(stop => getComputedStyle(stop).stopColor);
      }
      const color = getComputedStyle(box).backgroundColor;
      if (color.startsWith('rgb(')) {
        return [color];
      }
    }
    return [];
  }

  function checkContrast(element: Element, words: string, pseudo?: string) {
    const text = luminance(getComputedStyle(element, pseudo).color) + 0.05;
    const ratios = groundsOf(element)
      .map(ground => luminance(ground) + 0.05)
      .map(ground => Math.max(text / ground, ground / text));
    if (ratios.length === 0 || Math.min(...ratios) < 7) {
      faults.push(`contrast ${ratios.join(', ')}: ${words}`);
    }
  }

  function checkLanguage(words: string) {
    const foreign =
      language === 'ja' ? /[a-z]{2}/ : /[\u3040-\u9fff]|[a-z]\.[a-z]|\{\{/;
    if (foreign.test(words)) {
      faults.push(`untranslated: ${words}`);
    }
  }

  function checkClipping(node: Text, ink: DOMRect[]) {
    let canScrollTo = false;
    for (const element of ancestors(node.parentElement!).slice(1)) {
      canScrollTo ||= scrolls(element);
      const box = element.getBoundingClientRect();
      const escapes = (rect: DOMRect) =>
        rect.left < box.left - SLACK ||
        rect.right > box.right + SLACK ||
        (!canScrollTo &&
          (rect.top < box.top - SLACK || rect.bottom > box.bottom + SLACK));
      if (box.width > 0 && ink.some(escapes)) {
        return faults.push(`clipped: ${node.data}`);
      }
    }
    for (const word of node.data.matchAll(/[A-Za-z]+/g)) {
      if (rectsOf(node, word.index, word.index + word[0].length).length > 1) {
        faults.push(`word split over two lines: ${word[0]}`);
      }
    }
  }

  const texts = [...root.querySelectorAll(':not(textarea)')]
    .filter(element => element.checkVisibility({ opacityProperty: true }))
    .flatMap(element => [...element.childNodes])
    .filter(
      (node): node is Text => node instanceof Text && /\S/.test(node.data),
    )
    .map(node => ({
      node,
      ink: inkOf(node),
      layer: ancestors(node.parentElement!).find(scrolls),
    }));
  if (texts.length === 0) {
    faults.push('no text is showing');
  }

  const overlap = (a: DOMRect, b: DOMRect) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;

  texts.forEach(({ node, ink, layer }, at) => {
    checkClipping(node, ink);
    checkContrast(node.parentElement!, node.data);
    checkLanguage(node.data);
    for (const other of texts.slice(at + 1)) {
      if (
        other.layer === layer &&
        ink.some(a => other.ink.some(b => overlap(a, b)))
      ) {
        faults.push(`overlap: ${node.data} / ${other.node.data}`);
      }
    }
  });

  const controls = root.querySelectorAll('button, textarea, [tabindex="0"]');
  for (const control of [...controls].filter(it => it.checkVisibility())) {
    const label = control.ariaLabel ?? '';
    const { offsetWidth, offsetHeight } = control as HTMLElement;
    checkLanguage(label);
    if (!label) {
      faults.push(`unlabelled: ${control.outerHTML.slice(0, 120)}`);
    }
    if (Math.min(offsetWidth, offsetHeight) < 56) {
      faults.push(`target of ${offsetWidth}×${offsetHeight}: ${label}`);
    }
    if (control instanceof HTMLTextAreaElement) {
      checkLanguage(control.placeholder);
      checkContrast(control, label);
      checkContrast(control, label, '::placeholder');
    }
  }
  return faults;
}
