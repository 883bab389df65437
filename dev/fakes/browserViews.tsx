import { format } from 'date-fns/format';
import { useEffect, useRef, useState } from 'react';

import type {
  DateTimePickerProps,
  PdfViewProps,
  WebViewProps,
} from '../../src/services/DeviceServices';

const FRAME_STYLE = { flex: 1, border: 0 };

/** An iframe hides its navigation, so server/dev/wsgi.py makes each page post its URL. */
export function BrowserWebView({
  url,
  shouldLoadUrl,
  onLoadProgress,
}: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage(event: MessageEvent<{ pageUrl?: string }>) {
      if (
        event.source === frameRef.current?.contentWindow &&
        event.data.pageUrl
      ) {
        shouldLoadUrl(event.data.pageUrl);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [shouldLoadUrl]);

  return (
    <iframe
      ref={frameRef}
      title="Web page"
      src={url}
      style={FRAME_STYLE}
      onLoad={() => onLoadProgress(1)}
    />
  );
}

export function BrowserPdfView({ file }: PdfViewProps) {
  return (
    <iframe
      title={file.fileName}
      src={`${file.uri}#toolbar=0&view=FitH`}
      style={FRAME_STYLE}
    />
  );
}

export function BrowserDateTimePicker({
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [text, setText] = useState(
    format(initialValue, "yyyy-MM-dd'T'HH:mm:ss"),
  );
  return (
    <dialog ref={dialog => dialog?.showModal()} onCancel={onCancel}>
      <input
        aria-label="Date and time"
        type="datetime-local"
        step={1}
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <input
        type="button"
        value="Set"
        disabled={text === ''}
        onClick={() => onConfirm(new Date(text))}
      />
    </dialog>
  );
}
