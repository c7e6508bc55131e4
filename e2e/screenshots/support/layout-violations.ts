import type { Page } from '@playwright/test'

/** Finds text outside the screen, split words, untranslated text and targets under 44 pt. */
export function listLayoutViolations(page: Page): Promise<string[]> {
  return page.locator('#phone-screen').evaluate(screen => {
    const violations: string[] = []
    const isAppElement = (element: Element) =>
      element.checkVisibility({ opacityProperty: true }) &&
      !element.closest('.leaflet-container, .scanner, dialog')
    const isInHorizontalList = (element: Element | null) =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || isInHorizontalList(element.parentElement))

    const walker = document.createTreeWalker(screen, NodeFilter.SHOW_TEXT)
    const range = document.createRange()
    while (walker.nextNode()) {
      const node = walker.currentNode as Text
      if (!isAppElement(node.parentElement!)) continue
      if (/\{\{|\b(undefined|NaN|null)\b|^[a-z]+(\.\w+){2,}$/.test(node.data)) {
        violations.push(`untranslated text: ${node.data}`)
      }
      for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d’]+/gu)) {
        range.setStart(node, index)
        range.setEnd(node, index + word.length)
        const rects = [...range.getClientRects()]
        const isSplit = new Set(rects.map(({ top }) => top)).size > 1
        // A long email address has no space to break at.
        if (isSplit && !node.data.includes('@')) violations.push(`split word: ${word}`)
        const isEllipsized = getComputedStyle(node.parentElement!).textOverflow === 'ellipsis'
        const isOutside = rects.some(({ left, right }) => left < 0 || right > innerWidth)
        if (isOutside && !isEllipsized && !isInHorizontalList(node.parentElement)) {
          violations.push(`text outside the screen: ${node.data}`)
        }
      }
    }

    const controls = screen.querySelectorAll<HTMLElement>(
      'button, input, [role=button], [role=radio], [role=tab], [role=switch], [role=checkbox], [role=link]'
    )
    for (const control of controls) {
      const { offsetWidth, offsetHeight, ariaLabel, innerText } = control
      if (isAppElement(control) && Math.min(offsetWidth, offsetHeight) < 44) {
        violations.push(`target of ${offsetWidth} × ${offsetHeight} pt: ${ariaLabel ?? innerText}`)
      }
    }
    return violations
  })
}
