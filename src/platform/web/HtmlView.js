import { useEffect, useEffectEvent, useRef } from 'react';

const FRAME_STYLE = { position: 'absolute', inset: 0, width: '100%', height: '100%', border: 0 };
// Below this scale text is illegible, so wider content scrolls instead.
const MIN_ZOOM = 0.5;

/** Scales down content that cannot reflow, as a phone's WebView does by itself. */
function fitToWidth({ body, documentElement }) {
  body.style.zoom = 1;
  const zoom = documentElement.clientWidth / Math.max(documentElement.scrollWidth, body.scrollWidth);
  body.style.zoom = Math.max(zoom, MIN_ZOOM);
}

/** Calls `onParsed` with the frame's document. The load event would wait for every remote image. */
function waitForDocument(frame, onParsed) {
  let requestId;
  function checkDocument() {
    const { URL: url, readyState } = frame.contentDocument ?? {};
    if (url === 'about:srcdoc' && readyState !== 'loading') onParsed(frame.contentDocument);
    else requestId = requestAnimationFrame(checkDocument);
  }
  checkDocument();
  return () => cancelAnimationFrame(requestId);
}

function SandboxedFrame({ html, label, isPreview, onOpenLink }) {
  const frameRef = useRef(null);
  const handleClick = useEffectEvent((event) => {
    const link = event.target.closest('a[href]');
    if (!link || event.button > 1) return;
    event.preventDefault();
    onOpenLink?.(link.href);
  });

  useEffect(() => {
    const frame = frameRef.current;
    const fitContent = () => frame.contentDocument && fitToWidth(frame.contentDocument);
    const resizeObserver = new ResizeObserver(fitContent);
    const stopWaiting = waitForDocument(frame, (frameDocument) => {
      frameDocument.addEventListener('click', handleClick);
      frameDocument.addEventListener('auxclick', handleClick);
      // Events do not leave a frame, and Escape must close its screen.
      frameDocument.addEventListener('keydown', (event) => {
        if (event.key === 'Escape') frame.dispatchEvent(new KeyboardEvent('keydown', event));
      });
      frame.addEventListener('load', fitContent);
      resizeObserver.observe(frame);
    });
    return () => {
      stopWaiting();
      resizeObserver.disconnect();
    };
  }, []);

  // "allow-same-origin" lets the app measure the document. With "allow-scripts" it would defeat the sandbox.
  return (
    <iframe
      ref={frameRef}
      title={label}
      srcDoc={html}
      sandbox="allow-same-origin"
      referrerPolicy="no-referrer"
      scrolling={isPreview ? 'no' : 'auto'}
      inert={isPreview}
      style={FRAME_STYLE}
    />
  );
}

/** Displays the result of `buildHtmlDocument`. It never navigates. */
export function HtmlView(props) {
  // Changing the srcdoc of a frame would add an entry to the browser's history.
  return <SandboxedFrame key={props.html} {...props} />;
}
