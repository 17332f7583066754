import { useEffect, useEffectEvent, useState, type SyntheticEvent } from 'react';

import { isOpenableLink, type HtmlViewProps } from '@/services/device';
import { FIT_CONTENT_SCRIPT } from '@/services/device/fitContentScript';

type FitContent = (view: Window, reportHeight: (height: number) => void) => void;

// The phone's own script, run by the parent page because the sandbox allows none inside.
const fitContent = (new Function(`return ${FIT_CONTENT_SCRIPT}`) as () => FitContent)();

export function IframeHtmlView({ html, accessibilityLabel, onLinkPress }: HtmlViewProps) {
  const [height, setHeight] = useState(24);
  const [frameDocument, setFrameDocument] = useState<Document>();

  const interceptClick = useEffectEvent((event: MouseEvent) => {
    const link = (event.target as Element).closest('a');
    if (!link) return;
    event.preventDefault();
    const url = link.getAttribute('href') ?? '';
    if (isOpenableLink(url)) onLinkPress(url);
  });

  useEffect(() => {
    frameDocument?.addEventListener('click', interceptClick);
    return () => frameDocument?.removeEventListener('click', interceptClick);
  }, [frameDocument]);

  function attachToFrame({ currentTarget: { contentWindow } }: SyntheticEvent<HTMLIFrameElement>) {
    if (!contentWindow) return;
    setFrameDocument(contentWindow.document);
    fitContent(contentWindow, setHeight);
  }

  return (
    <iframe
      title={accessibilityLabel}
      srcDoc={html}
      sandbox="allow-same-origin"
      onLoad={attachToFrame}
      style={{ display: 'block', width: '100%', height, border: 0 }}
    />
  );
}
