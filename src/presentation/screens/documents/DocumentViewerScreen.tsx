import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import {
  Button,
  Notice,
  QueryView,
  Screen,
  StatusView,
} from '../../components/common';
import { useTemporaryPdf } from '../../hooks/files';
import type { StackScreenProps } from '../../navigation/routeParams';
import { useDeviceServices } from '../../runtime/RuntimeContext';

export function DocumentViewerScreen({
  route,
}: StackScreenProps<'DocumentViewer'>) {
  const { title, path, fileName, notice } = route.params;
  const { PdfView, shareSheet } = useDeviceServices();
  const pdfQuery = useTemporaryPdf(path, fileName);
  const [hasRenderError, setHasRenderError] = useState(false);

  const footer = pdfQuery.data && (
    <>
      {notice ? <Notice message={notice} /> : null}
      <Button
        label="Print or share"
        icon={Share}
        onPress={() => shareSheet.shareFile(pdfQuery.data)}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <QueryView query={pdfQuery} skeletonHeights={[480]}>
        {file =>
          hasRenderError ? (
            <StatusView
              icon={FileText}
              title="No preview"
              message="You can still print this document or open it in another app."
            />
          ) : (
            <PdfView file={file} onError={() => setHasRenderError(true)} />
          )
        }
      </QueryView>
    </Screen>
  );
}
