/**
 * The source of a function that scales a document down to its view's width and reports its height
 * on each change. It is a string because it runs in the web view, and Hermes keeps no source text.
 * Below MIN_SCALE text is unreadable, so wider content scrolls sideways instead.
 */
export const FIT_CONTENT_SCRIPT = `(view, reportHeight) => {
  const MIN_SCALE = 0.45;
  const { body, documentElement: root } = view.document;
  const setStyle = (element, name, value) => element.style.setProperty(name, value, 'important');
  const isRtl = view.getComputedStyle(body).direction === 'rtl';

  setStyle(root, 'overflow-y', 'hidden');
  setStyle(body, 'display', 'flow-root');
  setStyle(body, 'box-sizing', 'border-box');
  setStyle(body, 'height', 'auto');
  setStyle(body, 'min-height', '0');
  setStyle(body, 'transform-origin', isRtl ? 'top right' : 'top left');

  const fitContent = () => {
    const viewWidth = root.clientWidth;
    if (viewWidth === 0) return;
    setStyle(body, 'width', viewWidth + 'px');
    const scale = Math.min(1, Math.max(MIN_SCALE, viewWidth / body.scrollWidth));
    setStyle(body, 'width', viewWidth / scale + 'px');
    setStyle(body, 'transform', 'scale(' + scale + ')');
    const height = Math.ceil(body.scrollHeight * scale);
    setStyle(root, 'height', height + 'px');
    reportHeight(height);
  };

  // Resizing inside the observer's callback would raise a "ResizeObserver loop" error.
  const observer = new ResizeObserver(() => requestAnimationFrame(fitContent));
  observer.observe(root);
  observer.observe(body);
  fitContent();
}`;
