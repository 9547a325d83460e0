/** Real pen and touch input, through the browser's own input pipeline. Points are [x, y]. */
export async function handsOn(page) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...points) =>
    browser.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: points.map(([x, y], id) => ({ x, y, id })),
    });
  const pen = (type, [x, y]) =>
    browser.send("Input.dispatchMouseEvent", {
      type,
      x,
      y,
      pointerType: "pen",
      button: "left",
      buttons: type === "mouseReleased" ? 0 : 1,
      clickCount: 1,
      force: 0.7,
    });
  const between = (from, to, share) =>
    from.map((start, axis) => start + (to[axis] - start) * share);

  /** Each path is one finger's [from, to]. */
  async function drag(...paths) {
    await touch("touchStart", ...paths.map(([from]) => from));
    for (let step = 1; step <= 10; step++)
      await touch("touchMove", ...paths.map(([from, to]) => between(from, to, step / 10)));
    await touch("touchEnd");
  }

  async function penStroke(from, to, halfway = async () => {}) {
    await pen("mousePressed", from);
    for (let step = 1; step <= 10; step++) {
      await pen("mouseMoved", between(from, to, step / 10));
      if (step === 5) await halfway();
    }
    await pen("mouseReleased", to);
  }

  return { touch, drag, penStroke };
}
