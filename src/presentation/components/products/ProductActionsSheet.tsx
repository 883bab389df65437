import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState } from 'react';

import type { CreatorProductSummary } from '../../../data/api/generated/types';
import {
  useArchiveProduct,
  useDeleteProduct,
  useUnarchiveProduct,
} from '../../hooks/products';
import { Column, ConfirmSheet, MenuRow, Sheet, Typography } from '../common';

type ConfirmedAction = 'archive' | 'delete';

interface ProductActionsSheetProps {
  product: CreatorProductSummary;
  onClose(): void;
}

export function ProductActionsSheet({
  product,
  onClose,
}: ProductActionsSheetProps) {
  const [action, setAction] = useState<ConfirmedAction | null>(null);
  const archiveProduct = useArchiveProduct();
  const deleteProduct = useDeleteProduct();

  switch (action) {
    case 'archive':
      return (
        <ConfirmSheet
          title="Archive this product?"
          message={`Fans will no longer see ${product.title}. Its orders stay as they are, and you can restore it at any time.`}
          confirmLabel="Archive product"
          onConfirm={() => archiveProduct.mutateAsync(product.id)}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          title="Delete this product?"
          message={`${product.title} will be gone for good.`}
          confirmLabel="Delete product"
          onConfirm={() => deleteProduct.mutateAsync(product.id)}
          onClose={onClose}
        />
      );
    case null:
      return (
        <ActionMenu product={product} onChoose={setAction} onClose={onClose} />
      );
  }
}

function ActionMenu({
  product,
  onChoose,
  onClose,
}: ProductActionsSheetProps & { onChoose(action: ConfirmedAction): void }) {
  const navigation = useNavigation();
  const unarchiveProduct = useUnarchiveProduct();

  function openScreen(name: 'ProductEditor' | 'Share') {
    onClose();
    navigation.navigate(name, { productId: product.id });
  }

  function openKitRequest() {
    onClose();
    navigation.navigate('KitRequest');
  }

  return (
    <Sheet title={product.title} onClose={onClose}>
      <Column>
        <MenuRow
          icon={Pencil}
          title="Edit"
          onPress={() => openScreen('ProductEditor')}
        />
        {product.status === 'published' && (
          <MenuRow
            icon={Share}
            title="Share"
            onPress={() => openScreen('Share')}
          />
        )}
        {product.tier === 'premium' && product.status !== 'archived' && (
          <MenuRow
            icon={Warehouse}
            title="Request a kit"
            subtitle="To send stock to our warehouse"
            requiresConnection
            onPress={openKitRequest}
          />
        )}
        {product.status === 'archived' ? (
          <MenuRow
            icon={ArchiveRestore}
            title="Restore as draft"
            requiresConnection
            onPress={() =>
              unarchiveProduct.mutateAsync(product.id, { onSuccess: onClose })
            }
          />
        ) : (
          <MenuRow
            icon={Archive}
            title="Archive"
            requiresConnection
            onPress={() => onChoose('archive')}
          />
        )}
        {product.canDelete ? (
          <MenuRow
            icon={Trash}
            title="Delete"
            isDestructive
            requiresConnection
            onPress={() => onChoose('delete')}
          />
        ) : (
          <Typography variant="footnote" color="textSecondary">
            This product has orders or warehouse shipments, so it can only be
            archived, not deleted.
          </Typography>
        )}
      </Column>
    </Sheet>
  );
}
