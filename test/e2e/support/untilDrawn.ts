/** Runs in the page. Pictures are measured, then loaded, then painted. */
export async function untilDrawn() {
  await document.fonts.ready;
  for (let frame = 0; frame < 6; frame += 1) {
    await new Promise(requestAnimationFrame);
    await Promise.allSettled([...document.images].map(image => image.decode()));
  }
}
