import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PaymentState } from '../../../data/api/generated/types';
import { classifyPaymentUrl } from '../../../domain/payments';
import { useDeviceServices } from '../../runtime/RuntimeContext';
import { sizes, useTheme } from '../../theme';
import {
  Button,
  Column,
  Row,
  ScrollContent,
  StatusView,
  useToast,
} from '../common';

const STATUS_BY_MODE = {
  browser: {
    icon: ExternalLink,
    title: 'Finish paying in your browser',
    message: "Come back when you're done, and your order will be here.",
    actionLabel: 'Pay here instead',
  },
  loadError: {
    icon: CloudAlert,
    title: "The payment page didn't load",
    message: 'Try again, or open it in your browser.',
    actionLabel: 'Retry',
  },
};

interface ApprovalWebViewProps {
  payment: PaymentState;
  url: string;
  onApprove(): void;
  onCancel(): void;
}

/** PayPal's page or our card page, inside the app or in the system browser. */
export function ApprovalPage({
  timer,
  ...webViewProps
}: ApprovalWebViewProps & { timer: ReactNode }) {
  const { openExternalUrl } = useDeviceServices();
  const [mode, setMode] = useState<'webView' | 'browser' | 'loadError'>(
    'webView',
  );

  async function handleOpenInBrowser() {
    await openExternalUrl(webViewProps.url);
    setMode('browser');
  }

  return (
    <>
      <Row gap="sm" style={styles.toolbar}>
        {timer}
        <Button
          label="Open in browser"
          variant="link"
          size="small"
          onPress={handleOpenInBrowser}
        />
      </Row>
      {mode === 'webView' ? (
        <ApprovalWebView
          {...webViewProps}
          onError={() => setMode('loadError')}
        />
      ) : (
        <ScrollContent>
          <StatusView
            {...STATUS_BY_MODE[mode]}
            action={{
              label: STATUS_BY_MODE[mode].actionLabel,
              variant: 'tonal',
              onPress: () => setMode('webView'),
            }}
          />
        </ScrollContent>
      )}
    </>
  );
}

function ApprovalWebView({
  payment,
  url,
  onApprove,
  onCancel,
  onError,
}: ApprovalWebViewProps & { onError(): void }) {
  const { WebView } = useDeviceServices();
  const insets = useSafeAreaInsets();
  const showToast = useToast();
  const [progress, setProgress] = useState(0);

  function handleNavigation(nextUrl: string): boolean {
    const urlKind = classifyPaymentUrl(nextUrl, payment);
    if (urlKind === 'return') {
      onApprove();
    } else if (urlKind === 'cancel') {
      onCancel();
    } else if (urlKind === 'untrusted') {
      showToast('That page can’t open here. Try “Open in browser”.');
    }
    return urlKind === 'trusted';
  }

  return (
    <Column fill style={{ paddingBottom: insets.bottom }}>
      <LoadProgressBar progress={progress} />
      <WebView
        url={url}
        shouldLoadUrl={handleNavigation}
        onLoadProgress={setProgress}
        onError={onError}
      />
    </Column>
  );
}

/** A divider that fills while a page loads. */
function LoadProgressBar({ progress }: { progress: number }) {
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  return (
    <View style={[styles.progress, { backgroundColor: colors.border }]}>
      {progress < 1 && (
        <View
          accessible
          role="progressbar"
          aria-label="Loading"
          aria-valuenow={percent}
          style={[
            styles.progress,
            { width: `${percent}%`, backgroundColor: colors.primary },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { height: 2, minWidth: '5%' },
  toolbar: { paddingHorizontal: sizes.screenMargin },
});
